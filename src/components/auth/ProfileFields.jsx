import { NICKNAME_MAX_LENGTH } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import CityField from "../common/CityField.jsx";
import FormTextField from "../common/FormTextField.jsx";

/** The form fields `nickname` and `homeCity`. */
export default function ProfileFields({ control }) {
    const { t } = useTranslation();
    return (
        <>
            <FormTextField
                control={control}
                name="nickname"
                label={t("accounts.nickname")}
                hint={t("accounts.nicknameHint")}
                maxCharacters={NICKNAME_MAX_LENGTH}
                autoComplete="nickname"
                autoCorrect={false}
                returnKeyType="done"
            />
            <CityField control={control} name="homeCity" label={t("accounts.homeCity")} />
        </>
    );
}
