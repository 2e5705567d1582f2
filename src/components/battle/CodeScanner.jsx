import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../theme/theme.js";
import EmptyState from "../common/EmptyState.jsx";
import Viewfinder from "./Viewfinder.jsx";
import { useCameraPermission } from "./useCameraPermission.js";

const MIN_HEIGHT = 180;

/**
 * The camera with its permission states. `onScan(text)` runs once for a QR code that stays in view, and no
 * other scan is delivered until the promise that it returns has settled.
 */
export default function CodeScanner({ onScan, style }) {
    const { t } = useTranslation();
    const isFocused = useIsFocused();
    const { permission, requestPermission } = useCameraPermission();
    const [hasCameraFailed, setHasCameraFailed] = useState(false);

    function renderContent() {
        if (hasCameraFailed) {
            return (
                <EmptyState
                    compact
                    icon="camera-off-outline"
                    title={t("battle.scanner.failedTitle")}
                    message={t("battle.scanner.failedMessage")}
                    actionLabel={t("common.retry")}
                    onAction={() => setHasCameraFailed(false)}
                />
            );
        }
        if (permission && permission.status !== "granted") {
            return (
                <EmptyState
                    compact
                    icon="camera-off-outline"
                    title={t("battle.scanner.deniedTitle")}
                    message={t("battle.scanner.deniedMessage")}
                    actionLabel={t(
                        permission.canAskAgain ? "battle.scanner.allow" : "battle.scanner.openSettings",
                    )}
                    onAction={permission.canAskAgain ? requestPermission : () => Linking.openSettings()}
                />
            );
        }
        return (
            permission && isFocused && <Viewfinder onScan={onScan} onError={() => setHasCameraFailed(true)} />
        );
    }

    return <View style={[styles.frame, style]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
    frame: {
        flexGrow: 1,
        justifyContent: "center",
        minHeight: MIN_HEIGHT,
        padding: spacing.sm,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.surfaceContainerLowest,
        overflow: "hidden",
    },
});
