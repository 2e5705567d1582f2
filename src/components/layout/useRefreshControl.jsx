import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { useIsOnline } from "../../context/connectivity.js";
import { colors } from "../../theme/theme.js";
import { showErrorMessage, showFlashMessage } from "./flashMessages.js";

/** Returns the `refreshControl` of a scroll view. `refetch` resolves, as a query's does, to `{ error }` or nothing. */
export function useRefreshControl(refetch) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh() {
        if (!isOnline) {
            showFlashMessage({ message: t("common.refreshOffline"), tone: "warning" });
            return;
        }
        setIsRefreshing(true);
        const result = await refetch();
        setIsRefreshing(false);
        if (result?.error) {
            showErrorMessage(result.error);
        }
    }

    return (
        refetch && (
            <RefreshControl
                refreshing={isRefreshing}
                onRefresh={handleRefresh}
                tintColor={colors.primary}
                colors={[colors.primary]}
                progressBackgroundColor={colors.surfaceContainerHigh}
            />
        )
    );
}
