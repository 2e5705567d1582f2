import { zodResolver } from "@hookform/resolvers/zod";
import { BRACKET_LIMITS, createBracketPlayerFormSchema } from "@spinward/domain";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { colors } from "../../../theme/theme.js";
import FormTextField from "../../common/FormTextField.jsx";
import PillButton from "../../common/PillButton.jsx";

/** Edits one player, and submits `{ name, seed }`. With `isSeedingLocked` only the name can change. */
export default function SeedForm({ name, seed, playerCount, isSeedingLocked, onSubmit, onRemove }) {
    const { t } = useTranslation();
    const form = useForm({
        resolver: zodResolver(createBracketPlayerFormSchema(playerCount)),
        defaultValues: { name, seed: String(seed) },
    });
    const submitForm = form.handleSubmit(onSubmit);
    const fieldProps = { control: form.control, returnKeyType: "done", onSubmitEditing: submitForm };

    return (
        <>
            <FormTextField
                name="name"
                label={t("bracket.setup.nameField")}
                maxCharacters={BRACKET_LIMITS.playerNameLength}
                autoCorrect={false}
                {...fieldProps}
            />
            {!isSeedingLocked && (
                <FormTextField
                    name="seed"
                    label={t("bracket.setup.seedField", { count: playerCount })}
                    inputMode="numeric"
                    {...fieldProps}
                />
            )}
            <PillButton label={t("common.done")} onPress={submitForm} />
            {!isSeedingLocked && (
                <PillButton
                    variant="text"
                    color={colors.error}
                    label={t("bracket.setup.removePlayer")}
                    onPress={onRemove}
                />
            )}
        </>
    );
}
