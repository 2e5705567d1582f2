import { useFormState } from "react-hook-form";
import PillButton from "../common/PillButton.jsx";
import ErrorNotice from "./ErrorNotice.jsx";

/** The pinned submit button of a new profile, under the error that belongs to no text field. */
export default function NewProfileFooter({ control, label, pending, onSubmit }) {
    const { errors } = useFormState({ control });
    return (
        <>
            <ErrorNotice error={errors.root} />
            <PillButton label={label} pending={pending} onPress={onSubmit} />
        </>
    );
}
