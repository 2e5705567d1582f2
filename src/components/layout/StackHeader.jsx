import { useNavigation } from "@react-navigation/native";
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
    return (
        <View style={styles.header}>
            <View style={styles.side}>
                <RoundIconButton
                    icon={ICONS[kind]}
                    label={backLabel ?? t(`common.${kind}`)}
                    onPress={onBack ?? (() => navigation.goBack())}
                />
            </View>
            {title ? (
                <AppText
                    role="heading"
                    variant="title"
                    align="center"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.2}
                    style={styles.title}
                >
                    {title}
                </AppText>
            ) : null}
            <View style={[styles.side, styles.actions]}>{actions}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    side: {
        flexGrow: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minWidth: sizes.touchTarget,
    },
    actions: { justifyContent: "flex-end" },
    title: { flexShrink: 1, lineHeight: 22 },
});
