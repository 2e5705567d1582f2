import { useTranslation } from "react-i18next";
import { useUnsentScoreCount } from "../../data/scoring.js";
import { useSignOut } from "../../data/session.js";
import ErrorNotice from "../auth/ErrorNotice.jsx";
import NoticeStrip from "../common/NoticeStrip.jsx";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";

export default function SignOutSheet({ visible, onClose }) {
    const { t } = useTranslation();
    const signOut = useSignOut();
    const unsentScoreCount = useUnsentScoreCount();
    const hasUnsentScores = unsentScoreCount > 0;
    return (
        <ConfirmSheet
            visible={visible}
            danger={hasUnsentScores}
            title={t("settings.signOut.title")}
            message={t("settings.signOut.message")}
            confirmLabel={t(hasUnsentScores ? "settings.signOut.discardScores" : "app.signOut")}
            pending={signOut.isPending}
            onConfirm={signOut.mutate}
            onClose={onClose}
        >
            {hasUnsentScores && (
                <NoticeStrip message={t("settings.signOut.unsentScores", { count: unsentScoreCount })} />
            )}
            <ErrorNotice error={signOut.error} />
        </ConfirmSheet>
    );
}
