import { useTranslation } from "react-i18next";
import FormTextField from "../common/FormTextField.jsx";

/** The form field `email`. Other props go to `FormTextField`. */
export default function EmailField(fieldProps) {
    const { t } = useTranslation();
    return (
        <FormTextField
            name="email"
            label={t("accounts.email")}
            keyboardType="email-address"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="email"
            textContentType="username"
            {...fieldProps}
        />
    );
}
