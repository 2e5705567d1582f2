import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import SpinMotion from "./SpinMotion.jsx";
import SpinningTop from "./SpinningTop.jsx";

/** The loading indicator, for waits whose content has no shape that a skeleton could show. */
export default function LoadingTop({ size = 56, color, label, style }) {
    const { t } = useTranslation();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label ?? t("common.loading")}
            style={[styles.indicator, style]}
        >
            <SpinMotion loop>
                <SpinningTop size={size} color={color} />
            </SpinMotion>
        </View>
    );
}

const styles = StyleSheet.create({
    indicator: { alignItems: "center", justifyContent: "center" },
});
