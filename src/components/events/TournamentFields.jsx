import { TOURNAMENT_TEXT_LIMITS } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import FormTextField from "../common/FormTextField.jsx";

/** The text fields of the editor's `form`. Publishing locks the starting tokens. */
export default function TournamentFields({ form: { control, setFocus }, isDraft }) {
    const { t } = useTranslation();
    return (
        <>
            <FormTextField
                control={control}
                name="name"
                label={t("events.editor.name")}
                maxCharacters={TOURNAMENT_TEXT_LIMITS.name}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus("description")}
            />
            {["description", "prizes"].map((name) => (
                <FormTextField
                    key={name}
                    multiline
                    control={control}
                    name={name}
                    label={t(`events.editor.${name}`)}
                    placeholder={t(`events.editor.${name}Placeholder`)}
                    maxCharacters={TOURNAMENT_TEXT_LIMITS[name]}
                />
            ))}
            <FormTextField
                control={control}
                name="startTokens"
                label={t("events.editor.startTokens")}
                hint={t(isDraft ? "events.editor.startTokensHint" : "events.editor.startTokensLocked")}
                inputMode="numeric"
                returnKeyType="done"
                readOnly={!isDraft}
            />
        </>
    );
}
