import { useTranslation } from "react-i18next";
import FormTextField from "../common/FormTextField.jsx";
import EmailField from "./EmailField.jsx";

/** The fields `email` and `password` of `form`, in return-key order. Other props go to the password field. */
export default function CredentialFields({ form, ...passwordProps }) {
    const { t } = useTranslation();
    return (
        <>
            <EmailField
                control={form.control}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus("password")}
            />
            <FormTextField
                password
                control={form.control}
                name="password"
                label={t("accounts.password")}
                {...passwordProps}
            />
        </>
    );
}
