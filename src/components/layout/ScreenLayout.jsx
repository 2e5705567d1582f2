import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../../theme/theme.js";
import CoverableView from "../modals/CoverableView.jsx";
import OfflineStrip from "./OfflineStrip.jsx";
import ScreenScrollView from "./ScreenScrollView.jsx";
import StackHeader from "./StackHeader.jsx";
import StadiumBackdrop from "./StadiumBackdrop.jsx";
import TabHeader from "./TabHeader.jsx";

/**
 * The frame of every screen: backdrop, safe areas, header, offline strip and keyboard avoidance.
 *
 * - `header`: "back", "close", "tab" or "none". `title`, `actions`, `onBack` and `backLabel` go to it, and
 *   `headerContent` replaces it.
 * - `backdrop`: "corner", "profile", "tournament", "brand", "arena" or "victory".
 * - `toolbar` is pinned under the header, `footer` above the bottom edge or the keyboard.
 * - `scroll` makes the body scroll, with pull to refresh if `onRefresh` is given. Leave it off for a `PagedList`.
 * - `updatedAt` goes to the offline strip, which `showOfflineStrip={false}` removes.
 *
 * The body has the screen margin and gap 12; `contentStyle` overrides them.
 */
export default function ScreenLayout({
    header = "back",
    title,
    actions,
    onBack,
    backLabel,
    headerContent,
    backdrop = "corner",
    toolbar,
    footer,
    floatingAction,
    scroll = false,
    onRefresh,
    scrollRef,
    updatedAt,
    showOfflineStrip = true,
    contentStyle,
    children,
}) {
    const insets = useSafeAreaInsets();
    const isTab = header === "tab";
    // The tab bar covers the bottom inset of a tab.
    const bottomInset = isTab ? 0 : insets.bottom;

    function renderHeader() {
        if (isTab) {
            return <TabHeader title={title} actions={actions} />;
        }
        return (
            header !== "none" && (
                <StackHeader
                    kind={header}
                    title={title}
                    actions={actions}
                    onBack={onBack}
                    backLabel={backLabel}
                />
            )
        );
    }

    return (
        <CoverableView style={styles.screen}>
            <StadiumBackdrop variant={backdrop} topInset={insets.top} />
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-bottomInset}
                style={styles.fill}
            >
                <View
                    style={[
                        styles.fill,
                        {
                            paddingTop: insets.top,
                            paddingBottom: bottomInset,
                            paddingLeft: insets.left,
                            paddingRight: insets.right,
                        },
                    ]}
                >
                    <View style={styles.top}>
                        {headerContent ?? renderHeader()}
                        {showOfflineStrip && <OfflineStrip updatedAt={updatedAt} />}
                        {toolbar}
                    </View>
                    <View style={styles.fill}>
                        {scroll ? (
                            <ScreenScrollView
                                ref={scrollRef}
                                onRefresh={onRefresh}
                                contentStyle={contentStyle}
                            >
                                {children}
                            </ScreenScrollView>
                        ) : (
                            <View style={[styles.body, contentStyle]}>{children}</View>
                        )}
                        {floatingAction}
                    </View>
                    {footer ? <View style={styles.footer}>{footer}</View> : null}
                </View>
            </KeyboardAvoidingView>
        </CoverableView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    top: {
        gap: spacing.sm,
        paddingHorizontal: spacing.screen,
        paddingTop: spacing.md,
        paddingBottom: spacing.md,
    },
    body: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.screen },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.screen,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
    },
});
