import { BlurView } from "expo-blur";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, durations, radii, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import { useAndroidBack } from "../layout/useAndroidBack.js";

const ENTRY_OFFSET = 80;
const DISMISS_DISTANCE = 64;
const SIDE_PADDING = spacing.lg + spacing.xs;

/** The scrim and the panel of an open `BottomSheet`. */
export default function SheetPanel({ title, label = title, footer, onClose, children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const opacity = useSharedValue(0);
    const offsetY = useSharedValue(ENTRY_OFFSET);
    const dragStartYRef = useRef(0);
    useAndroidBack(onClose);

    useEffect(() => {
        opacity.set(withTiming(1, { duration: durations.short }));
        offsetY.set(withTiming(0, { duration: durations.short }));
    }, [opacity, offsetY]);
    const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

    function handleDragStart(event) {
        dragStartYRef.current = event.nativeEvent.pageY;
    }

    function handleDragMove(event) {
        offsetY.set(Math.max(0, event.nativeEvent.pageY - dragStartYRef.current));
    }

    function handleDragEnd(event) {
        offsetY.set(withTiming(0, { duration: durations.short }));
        if (event.nativeEvent.pageY - dragStartYRef.current > DISMISS_DISTANCE) {
            onClose();
        }
    }

    return (
        <Animated.View
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[styles.overlay, fadeStyle]}
        >
            <BlurView intensity={8} tint="dark" style={styles.overlay} />
            <View style={[styles.overlay, styles.scrim]} />
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-insets.bottom}
                style={styles.fill}
            >
                <Pressable
                    role="button"
                    aria-label={t("common.dismiss")}
                    onPress={onClose}
                    style={[styles.fill, { minHeight: insets.top + spacing.xxl }]}
                />
                <Animated.View
                    style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }, slideStyle]}
                >
                    <View
                        onStartShouldSetResponder={() => true}
                        onResponderGrant={handleDragStart}
                        onResponderMove={handleDragMove}
                        onResponderRelease={handleDragEnd}
                        style={styles.header}
                    >
                        <View style={styles.handle} />
                        {title ? (
                            <AppText
                                role="heading"
                                aria-level={2}
                                variant="headline"
                                maxFontSizeMultiplier={1.2}
                            >
                                {title}
                            </AppText>
                        ) : null}
                    </View>
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        alwaysBounceVertical={false}
                        style={styles.scroller}
                        contentContainerStyle={styles.content}
                    >
                        {children}
                    </ScrollView>
                    {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
                </Animated.View>
            </KeyboardAvoidingView>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    overlay: { position: "absolute", inset: 0, overflow: "hidden" },
    scrim: { backgroundColor: colors.backdrop },
    fill: { flex: 1 },
    panel: {
        flexShrink: 1,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.hairline,
        backgroundColor: colors.surfaceContainer,
    },
    header: { gap: SIDE_PADDING, paddingHorizontal: SIDE_PADDING, paddingVertical: spacing.md },
    handle: {
        alignSelf: "center",
        width: 36,
        height: 4,
        borderRadius: radii.pill,
        backgroundColor: colors.controlBorder,
    },
    scroller: { flexGrow: 0 },
    content: { gap: spacing.gap, paddingHorizontal: SIDE_PADDING },
    footer: { paddingTop: spacing.lg },
});
