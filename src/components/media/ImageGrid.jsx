import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import PressableSurface from "../common/PressableSurface.jsx";
import RemoteImage from "./RemoteImage.jsx";

const LEAD_IMAGE_COUNT = 3;
const EXTRA_COLUMN_COUNT = 3;

/**
 * One large image with up to two beside it, in a frame of fixed proportions. Without `onPressImage` it is a
 * preview that counts the other images; with it, they follow in rows and each image is a button.
 */
export default function ImageGrid({ urls, onPressImage }) {
    const { t } = useTranslation();
    const extraCount = Math.max(0, urls.length - LEAD_IMAGE_COUNT);
    const extraRowCount = onPressImage ? Math.ceil(extraCount / EXTRA_COLUMN_COUNT) : 0;

    function renderImage(index) {
        if (index >= urls.length) {
            return null;
        }
        const image = <RemoteImage key={index} url={urls[index]} style={styles.image} />;
        return onPressImage ? (
            <PressableSurface
                key={index}
                label={t("community.media.photoPosition", { number: index + 1, total: urls.length })}
                onPress={() => onPressImage(index)}
                style={styles.fill}
            >
                {image}
            </PressableSurface>
        ) : (
            image
        );
    }

    function renderExtraRow(_, rowIndex) {
        const firstIndex = LEAD_IMAGE_COUNT + rowIndex * EXTRA_COLUMN_COUNT;
        return (
            <View key={rowIndex} style={styles.extraRow}>
                {Array.from({ length: EXTRA_COLUMN_COUNT }, (_, columnIndex) =>
                    renderImage(firstIndex + columnIndex),
                )}
            </View>
        );
    }

    return (
        <View style={styles.grid}>
            <View style={[styles.leadRow, onPressImage && styles.tallLeadRow]}>
                <View style={urls.length === 2 ? styles.fill : styles.wideColumn}>{renderImage(0)}</View>
                {urls.length > 1 && <View style={styles.sideColumn}>{[1, 2].map(renderImage)}</View>}
            </View>
            {Array.from({ length: extraRowCount }, renderExtraRow)}
            {!onPressImage && extraCount > 0 && (
                <AppText variant="numeral" style={styles.extraCount}>
                    {t("community.media.morePhotos", { number: extraCount })}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { gap: spacing.xs },
    fill: { flex: 1 },
    leadRow: { flexDirection: "row", gap: spacing.xs, aspectRatio: 1.95 },
    tallLeadRow: { aspectRatio: 1.5 },
    extraRow: { flexDirection: "row", gap: spacing.xs, aspectRatio: 3 },
    wideColumn: { flex: 2 },
    sideColumn: { flex: 1, gap: spacing.xs },
    image: { flex: 1, borderRadius: radii.tile },
    extraCount: {
        position: "absolute",
        right: spacing.xs,
        bottom: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xxs,
        borderRadius: radii.badge,
        backgroundColor: colors.surfaceContainerLowest,
        overflow: "hidden",
    },
});
