import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { translateError } from "../../locales/translateError.js";
import { colors, radii, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import FieldError from "../common/FieldError.jsx";
import NoticeStrip from "../common/NoticeStrip.jsx";
import PressableSurface from "../common/PressableSurface.jsx";
import PhotoTile from "./PhotoTile.jsx";
import { usePhotoPicker } from "./usePhotoPicker.js";

/** The photo field of a form. `uploads` is the result of `usePhotoUploads`; a single photo gets one wide tile. */
export default function PhotoAttachments({ uploads, title, disabled = false }) {
    const { t } = useTranslation();
    const { openPicker, isAccessDenied } = usePhotoPicker(uploads);
    const { photos, maxCount } = uploads;
    const isSingle = maxCount === 1;
    const isFull = photos.length === maxCount;
    const cellStyle = isSingle ? styles.wideCell : styles.cell;
    const addLabel = t("community.media.add", { context: isSingle ? "single" : undefined });
    const failureMessages = new Set(
        photos.filter(({ error }) => error).map(({ error }) => translateError(error)),
    );

    return (
        <View style={styles.field}>
            <View style={styles.heading}>
                <AppText variant="label">{title}</AppText>
                {!isSingle && (
                    <AppText variant="caption">
                        {t("community.media.counter", { number: photos.length, total: maxCount })}
                    </AppText>
                )}
            </View>
            <View style={styles.grid}>
                {photos.map((photo, index) => (
                    <View key={photo.id} style={cellStyle}>
                        <PhotoTile
                            photo={photo}
                            index={index}
                            photoCount={photos.length}
                            disabled={disabled}
                            onRetry={() => uploads.retryPhoto(photo)}
                            onRemove={() => uploads.removePhoto(photo)}
                            onMakeCover={() => uploads.movePhotoToFront(photo)}
                        />
                    </View>
                ))}
                {!(isSingle && isFull) && (
                    <View style={isFull ? styles.lowCell : cellStyle}>
                        <PressableSurface
                            label={addLabel}
                            disabled={disabled}
                            onPress={openPicker}
                            style={[styles.addButton, isFull && styles.lowButton]}
                        >
                            <AppIcon
                                name="image-plus-outline"
                                size={26}
                                color={isFull ? colors.outline : colors.primary}
                            />
                            <AppText
                                variant="badge"
                                align="center"
                                color={isFull ? colors.outline : colors.primary}
                                maxFontSizeMultiplier={1.2}
                            >
                                {addLabel}
                            </AppText>
                        </PressableSurface>
                    </View>
                )}
            </View>
            {[...failureMessages].map((message) => (
                <FieldError key={message} message={message} />
            ))}
            {photos.length > 1 && <AppText variant="caption">{t("community.media.coverHint")}</AppText>}
            {isAccessDenied && (
                <NoticeStrip
                    icon="image-lock-outline"
                    message={t("community.media.accessDenied")}
                    actionLabel={t("community.media.openSettings")}
                    onAction={() => Linking.openSettings()}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
    cell: { width: "33.33%", aspectRatio: 1, padding: spacing.xs },
    wideCell: { width: "100%", aspectRatio: 16 / 9, padding: spacing.xs },
    lowCell: { width: "100%", height: 56, padding: spacing.xs },
    addButton: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xs,
        borderRadius: radii.tile,
        borderWidth: 1,
        borderStyle: "dashed",
        borderColor: colors.outline,
        backgroundColor: colors.surfaceContainerLowest,
    },
    lowButton: { flexDirection: "row" },
});
