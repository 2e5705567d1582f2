import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import PressableSurface from "../common/PressableSurface.jsx";
import { usePublicPages } from "./usePublicPages.js";

const PAGE_PATHS = ["privacy", "terms"];

export default function LegalLinks({ style }) {
    const { t } = useTranslation();
    const { openPage } = usePublicPages();
    return (
        <View style={[styles.row, style]}>
            {PAGE_PATHS.map((path) => (
                <PressableSurface
                    key={path}
                    role="link"
                    label={t(`accounts.${path}`)}
                    onPress={() => openPage(path)}
                    style={styles.link}
                >
                    <AppText variant="caption" style={styles.label}>
                        {t(`accounts.${path}`)}
                    </AppText>
                </PressableSurface>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.md },
    link: {
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        alignItems: "center",
        justifyContent: "center",
    },
    label: { textDecorationLine: "underline" },
});
