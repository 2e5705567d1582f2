import { useController } from "react-hook-form";
import { translateError } from "../../locales/translateError.js";
import TextField from "./TextField.jsx";

/** A `TextField` bound to the react-hook-form field `name`. Move the focus to it with `form.setFocus(name)`. */
export default function FormTextField({ control, name, ...fieldProps }) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    return (
        <TextField
            ref={ref}
            value={value ?? ""}
            onChangeText={onChange}
            onBlur={onBlur}
            error={error && translateError(error)}
            {...fieldProps}
        />
    );
}
