import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import RoundIconButton from "../common/RoundIconButton.jsx";

const ICONS = { back: "chevron-left", close: "close" };

/** The header of a pushed screen. `kind` is "back" or "close"; `onBack` defaults to going back. */
export default function StackHeader({ kind, title, actions, onBack, backLabel }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [actionsWidth, setActionsWidth] = useState(sizes.touchTarget);
    // The spacer takes free room first, up to the actions' extra width, which centres the title where it fits.
    // It grows rather than shrinks, because any share of a shrink would wrap a title that fits.
    return (
        <View style={styles.header}>
            <View style={styles.leading}>
                <RoundIconButton
                    icon={ICONS[kind]}
                    label={backLabel ?? t(`common.${kind}`)}
                    onPress={onBack ?? (() => navigation.goBack())}
                />
            </View>
            <View style={[styles.spacer, { maxWidth: actionsWidth - sizes.touchTarget }]} />
            {title ? (
                <AppText
                    role="heading"
                    variant="title"
                    align="center"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.15}
                    style={styles.title}
                >
                    {title}
                </AppText>
            ) : null}
            <View style={styles.trailing}>
                <View
                    onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
                    style={styles.actions}
                >
                    {actions}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center" },
    leading: { flexGrow: 1 },
    spacer: { flexGrow: 1000 },
    trailing: { flexGrow: 1, alignItems: "flex-end" },
    actions: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "flex-end",
        gap: spacing.sm,
        minWidth: sizes.touchTarget,
    },
    title: { flexShrink: 1, minWidth: 0, marginHorizontal: spacing.sm, lineHeight: 22 },
});
