import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme/theme.js";
import PillButton from "../common/PillButton.jsx";

const VISUALS_BY_PROVIDER = {
    line: { icon: "chat", backgroundColor: colors.lineBrand },
    apple: { icon: "apple", backgroundColor: colors.white },
    google: { icon: "google", backgroundColor: colors.white },
};

export default function ProviderButton({ providerName, pending, disabled, onPress }) {
    const { t } = useTranslation();
    const { icon, backgroundColor } = VISUALS_BY_PROVIDER[providerName];
    return (
        <PillButton
            variant="secondary"
            label={t(`accounts.login.providers.${providerName}`)}
            icon={icon}
            color={colors.black}
            pending={pending}
            disabled={disabled}
            onPress={onPress}
            style={[styles.button, !disabled && { backgroundColor }]}
        />
    );
}

const styles = StyleSheet.create({
    button: { paddingHorizontal: spacing.sm },
});
