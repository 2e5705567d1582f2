import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { translateError } from "../../locales/translateError.js";
import { spacing } from "../../theme/theme.js";
import CheckboxRow from "../common/CheckboxRow.jsx";
import FormTextField from "../common/FormTextField.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import LegalLinks from "./LegalLinks.jsx";
import ProfileFields from "./ProfileFields.jsx";

/** The fields of `profileSetupSchema`, for registration and for profile set-up. */
export default function NewProfileFields({ control }) {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name: "hasAcceptedTerms" });
    return (
        <>
            <SurfaceCard>
                <ProfileFields control={control} />
                <FormTextField
                    control={control}
                    name="inviteCode"
                    label={t("accounts.inviteCode")}
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                    returnKeyType="done"
                />
            </SurfaceCard>
            <View style={styles.terms}>
                <CheckboxRow
                    label={t("accounts.acceptTerms")}
                    checked={field.value}
                    onChange={field.onChange}
                    error={fieldState.error && translateError(fieldState.error)}
                />
                <LegalLinks />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    terms: { paddingHorizontal: spacing.xs },
});
