import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import RoundIconButton from "../common/RoundIconButton.jsx";
import { useAndroidBack } from "../layout/useAndroidBack.js";
import RemoteImage from "./RemoteImage.jsx";
import { useViewerGestures } from "./useViewerGestures.js";
import { getContainedSize } from "./viewerGeometry.js";

/** Shows `urls` full screen, with swipe and zoom. Render it in a `DialogPortal` while it is open. */
export default function ImageViewer({ urls, initialIndex, onClose }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const [index, setIndex] = useState(initialIndex);
    const [aspectRatios, setAspectRatios] = useState({});
    const viewport = { width, height };
    const { gesture, pagerStyle, zoomStyle } = useViewerGestures({
        index,
        pageCount: urls.length,
        viewport,
        imageSize: getContainedSize(aspectRatios[urls[index]] ?? 1, viewport),
        onIndexChange: setIndex,
        onDismiss: onClose,
    });
    useAndroidBack(onClose);

    // Only the current page and its neighbours are mounted, since each holds a full-size bitmap.
    function renderPage(url, pageIndex) {
        if (Math.abs(pageIndex - index) > 1) {
            return null;
        }
        return (
            <View
                key={url}
                aria-hidden={pageIndex !== index}
                style={[styles.page, viewport, { left: pageIndex * width }]}
            >
                <Animated.View style={[styles.fill, zoomStyle]}>
                    <RemoteImage
                        url={url}
                        label={t("community.media.photoPosition", {
                            number: pageIndex + 1,
                            total: urls.length,
                        })}
                        contentFit="contain"
                        allowDownscaling={false}
                        onLoad={({ source }) =>
                            setAspectRatios((ratios) => ({ ...ratios, [url]: source.width / source.height }))
                        }
                        style={styles.image}
                    />
                </Animated.View>
            </View>
        );
    }

    return (
        <View
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            aria-label={t("community.media.viewer")}
            onAccessibilityEscape={onClose}
            style={styles.viewer}
        >
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={styles.fill}>
                    <Animated.View style={[styles.pager, { width: width * urls.length }, pagerStyle]}>
                        {urls.map(renderPage)}
                    </Animated.View>
                </View>
            </GestureDetector>
            <View style={[styles.controls, { top: insets.top + spacing.sm, left: spacing.screen }]}>
                <RoundIconButton icon="close" label={t("common.close")} onPress={onClose} />
            </View>
            {urls.length > 1 && (
                <View style={[styles.controls, styles.pagination, { bottom: insets.bottom + spacing.lg }]}>
                    <RoundIconButton
                        variant="plain"
                        icon="chevron-left"
                        label={t("community.media.previousPhoto")}
                        disabled={index === 0}
                        onPress={() => setIndex(index - 1)}
                    />
                    <View aria-live="polite" collapsable={false}>
                        <AppText variant="numeral">
                            {t("community.media.counter", { number: index + 1, total: urls.length })}
                        </AppText>
                    </View>
                    <RoundIconButton
                        variant="plain"
                        icon="chevron-right"
                        label={t("community.media.nextPhoto")}
                        disabled={index === urls.length - 1}
                        onPress={() => setIndex(index + 1)}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    viewer: { position: "absolute", inset: 0, backgroundColor: colors.black, overflow: "hidden" },
    fill: { flex: 1 },
    pager: { flex: 1, pointerEvents: "none" },
    page: { position: "absolute", overflow: "hidden" },
    image: { flex: 1, backgroundColor: colors.transparent },
    controls: { position: "absolute", borderRadius: radii.pill, backgroundColor: colors.surfaceContainer },
    pagination: { flexDirection: "row", alignItems: "center", alignSelf: "center", gap: spacing.sm },
});
