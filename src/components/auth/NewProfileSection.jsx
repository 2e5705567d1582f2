import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { translateError } from "../../locales/translateError.js";
import { spacing } from "../../theme/theme.js";
import CheckboxRow from "../common/CheckboxRow.jsx";
import FormTextField from "../common/FormTextField.jsx";
import PillButton from "../common/PillButton.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import ErrorNotice from "./ErrorNotice.jsx";
import LegalLinks from "./LegalLinks.jsx";
import ProfileFields from "./ProfileFields.jsx";

/**
 * The fields of `profileSetupSchema` and the submit button, for registration and for profile set-up. The button
 * scrolls with the fields, so on a small phone it cannot be pressed while the terms are out of sight.
 */
export default function NewProfileSection({ control, submitLabel, pending, onSubmit }) {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name: "hasAcceptedTerms" });
    const { errors } = useFormState({ control });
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
            <View style={styles.submission}>
                <ErrorNotice error={errors.root} />
                <PillButton label={submitLabel} pending={pending} onPress={onSubmit} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    submission: { marginTop: "auto", gap: spacing.sm },
    terms: { paddingHorizontal: spacing.xs },
});
