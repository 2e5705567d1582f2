import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { colors } from "../../../theme/theme.js";
import AppText from "../../common/AppText.jsx";
import FormTextField from "../../common/FormTextField.jsx";
import PillButton from "../../common/PillButton.jsx";

/**
 * A sheet's form with the one field `name` of `schema`. When `onSubmit(values)` rejects with a RequestError, the
 * error appears beside the field. Other props go to the field.
 */
export default function SingleFieldForm({
    schema,
    name,
    defaultValue = "",
    message,
    submitLabel,
    onSubmit,
    ...fieldProps
}) {
    const form = useForm({ resolver: zodResolver(schema), defaultValues: { [name]: defaultValue } });
    const { isSubmitting } = form.formState;
    const submitForm = form.handleSubmit((values) =>
        onSubmit(values).catch(({ reason, params }) => form.setError(name, { message: reason, params })),
    );

    return (
        <>
            {message ? <AppText color={colors.onSurfaceVariant}>{message}</AppText> : null}
            <FormTextField
                autoFocus
                control={form.control}
                name={name}
                returnKeyType="done"
                onSubmitEditing={isSubmitting ? undefined : submitForm}
                {...fieldProps}
            />
            <PillButton label={submitLabel} pending={isSubmitting} onPress={submitForm} />
        </>
    );
}
