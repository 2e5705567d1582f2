import { hideAsync as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors } from "../../theme/theme.js";
import EmptyState from "../common/EmptyState.jsx";

/** What `ErrorBoundary` shows. It needs no provider, since a provider may be what failed. */
export default function CrashFallback({ onRestart }) {
    const { t } = useTranslation();

    // The splash screen stays until the first screen renders, which a failure at launch prevents.
    useEffect(() => {
        hideSplashScreen();
    }, []);

    return (
        <EmptyState
            color={colors.error}
            title={t("common.crash.title")}
            message={t("common.crash.message")}
            actionLabel={t("common.crash.restart")}
            actionIcon="refresh"
            onAction={onRestart}
            style={styles.screen}
        />
    );
}

const styles = StyleSheet.create({
    screen: { backgroundColor: colors.background },
});
