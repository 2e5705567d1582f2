import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../context/connectivity.js";
import { translateError } from "../../locales/translateError.js";
import { colors } from "../../theme/theme.js";
import { showFlashMessage } from "../layout/flashMessages.js";
import EmptyState from "./EmptyState.jsx";

/** A failed read: its cause and Retry. An `error` with the reason "offline" has its own wording. */
export default function ErrorState({ error, onRetry, compact, style }) {
    const { t } = useTranslation();
    const isOffline = error.reason === "offline";
    const isOnline = useIsOnline();

    function handleRetry() {
        if (!isOnline) {
            showFlashMessage({ message: t("common.refreshOffline"), tone: "warning" });
        }
        onRetry();
    }

    return (
        <EmptyState
            icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
            color={isOffline ? colors.onWarningContainer : colors.error}
            title={t(isOffline ? "common.noConnection.title" : "common.loadFailed")}
            message={isOffline ? t("common.noConnection.message") : translateError(error)}
            actionLabel={t("common.retry")}
            actionIcon="refresh"
            onAction={handleRetry}
            compact={compact}
            style={style}
        />
    );
}
