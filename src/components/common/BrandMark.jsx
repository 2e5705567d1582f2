import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme.js";
import GradientHeading from "./GradientHeading.jsx";
import SpinMotion from "./SpinMotion.jsx";
import SpinningTop from "./SpinningTop.jsx";

/** The logo over the app's name. */
export default function BrandMark({ size = 132, style }) {
    const { t } = useTranslation();
    return (
        <View style={[styles.mark, style]}>
            <SpinMotion>
                <SpinningTop size={size} />
            </SpinMotion>
            <GradientHeading variant="hero" align="center">
                {t("common.appName")}
            </GradientHeading>
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { alignItems: "center", gap: spacing.md },
});
