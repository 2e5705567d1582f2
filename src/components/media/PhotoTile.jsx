import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { applyOpacity } from "../../theme/colorMath.js";
import { colors, radii, sizes, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import PressableSurface from "../common/PressableSurface.jsx";
import ProgressTrack from "../common/ProgressTrack.jsx";
import RemoteImage from "./RemoteImage.jsx";

const PROGRESS_BY_STATUS = { queued: 0.05, converting: 0.3, uploading: 0.75 };
const PERMANENT_FAILURE_REASONS = ["image-unreadable", "image-too-large", "photo-missing"];

/** One photo of `usePhotoUploads`, at `index` of `photoCount`, with its progress, Retry and Remove. */
export default function PhotoTile({ photo, index, photoCount, disabled, onRetry, onRemove, onMakeCover }) {
    const { t } = useTranslation();
    const number = index + 1;

    function renderFailure() {
        if (PERMANENT_FAILURE_REASONS.includes(photo.error.reason)) {
            return (
                <View style={[styles.overlay, styles.failure, styles.opaque]}>
                    <AppIcon name="image-broken-variant" color={colors.error} />
                    <AppText variant="badge" color={colors.error} align="center">
                        {t("community.media.unusable")}
                    </AppText>
                </View>
            );
        }
        return (
            <PressableSurface
                label={t("community.media.retryPhoto", { number })}
                onPress={onRetry}
                style={[styles.overlay, styles.failure]}
            >
                <AppIcon name="refresh" color={colors.error} />
                <AppText variant="badge" color={colors.error}>
                    {t("common.retry")}
                </AppText>
            </PressableSurface>
        );
    }

    function renderStatus() {
        if (photo.status === "failed") {
            return renderFailure();
        }
        if (photo.status !== "uploaded") {
            return (
                <View style={styles.overlay}>
                    <AppText variant="badge" numberOfLines={1} adjustsFontSizeToFit>
                        {t(`community.media.status.${photo.status}`)}
                    </AppText>
                    <ProgressTrack
                        progress={PROGRESS_BY_STATUS[photo.status]}
                        label={t("community.media.uploadProgress", { number })}
                        height={spacing.xs}
                        style={styles.progress}
                    />
                </View>
            );
        }
        if (index > 0) {
            return (
                <PressableSurface
                    label={t("community.media.makeCover", { number })}
                    disabled={disabled}
                    onPress={onMakeCover}
                    style={StyleSheet.absoluteFill}
                />
            );
        }
        return (
            photoCount > 1 && (
                <AppText variant="badge" color={colors.onPrimary} style={styles.coverBadge}>
                    {t("community.media.cover")}
                </AppText>
            )
        );
    }

    return (
        <View style={styles.tile}>
            <RemoteImage
                url={photo.url ?? photo.localUri}
                recyclingKey={photo.id}
                label={t("community.media.photoPosition", { number, total: photoCount })}
                style={StyleSheet.absoluteFill}
            />
            {renderStatus()}
            <PressableSurface
                label={t("community.media.removePhoto", { number })}
                disabled={disabled}
                onPress={onRemove}
                style={styles.removeButton}
            >
                <View style={styles.removeIcon}>
                    <AppIcon name="close" size={16} />
                </View>
            </PressableSurface>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, borderRadius: radii.tile, overflow: "hidden" },
    overlay: {
        position: "absolute",
        inset: 0,
        alignItems: "center",
        justifyContent: "flex-end",
        gap: spacing.xs,
        padding: spacing.sm,
        backgroundColor: applyOpacity(colors.background, 0.7),
    },
    failure: {
        borderRadius: radii.tile,
        borderWidth: 1,
        borderColor: colors.error,
        backgroundColor: applyOpacity(colors.background, 0.88),
    },
    opaque: { backgroundColor: colors.background },
    progress: { alignSelf: "stretch" },
    coverBadge: {
        position: "absolute",
        left: spacing.xs,
        bottom: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xxs,
        borderRadius: radii.badge,
        backgroundColor: colors.primary,
        overflow: "hidden",
    },
    removeButton: {
        position: "absolute",
        top: 0,
        right: 0,
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: "flex-end",
        padding: spacing.xs,
    },
    removeIcon: {
        padding: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.surfaceContainerHighest,
    },
});
