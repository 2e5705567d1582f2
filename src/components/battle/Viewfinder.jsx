import { SECOND_MS } from "@spinward/domain";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useServices } from "../../context/services.js";
import { colors, radii, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";

const BARCODE_SETTINGS = { barcodeTypes: ["qr"] };
/** How long a code must be out of view before it counts as a new scan. */
const RESCAN_DELAY_MS = 2 * SECOND_MS;
const CORNERS_PATH =
    "M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78";

/** The camera preview of `CodeScanner`, which fills its parent. */
export default function Viewfinder({ onScan, onError }) {
    const { t } = useTranslation();
    const { CameraView } = useServices().scanner;
    // The camera reports a code many times a second, faster than state updates.
    const lastScan = useRef({ text: null, seenAt: 0, isPending: false });

    async function handleBarcodeScanned({ data: text }) {
        const scan = lastScan.current;
        const isRepeat = text === scan.text && Date.now() - scan.seenAt < RESCAN_DELAY_MS;
        if (isRepeat) {
            scan.seenAt = Date.now();
        }
        if (isRepeat || scan.isPending) {
            return;
        }
        Object.assign(scan, { text, seenAt: Date.now(), isPending: true });
        try {
            await onScan(text);
        } finally {
            scan.isPending = false;
        }
    }

    return (
        <View style={styles.viewfinder}>
            <CameraView
                facing="back"
                barcodeScannerSettings={BARCODE_SETTINGS}
                onBarcodeScanned={handleBarcodeScanned}
                onMountError={onError}
                style={StyleSheet.absoluteFill}
            />
            <View aria-hidden style={styles.corners}>
                <Svg width="100%" height="100%" viewBox="0 0 100 100">
                    <Path
                        d={CORNERS_PATH}
                        fill="none"
                        stroke={colors.tertiary}
                        strokeWidth={2}
                        strokeLinecap="round"
                    />
                </Svg>
            </View>
            <AppText variant="label" align="center" style={styles.hint}>
                {t("battle.scanner.hint")}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    viewfinder: {
        position: "absolute",
        inset: 0,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.md,
        padding: spacing.lg,
    },
    corners: { flex: 1, width: "72%", maxHeight: 260 },
    hint: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.tile,
        backgroundColor: colors.backdrop,
        overflow: "hidden",
    },
});
