import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { translateError } from "../../locales/translateError.js";
import CityPickerSheet from "./CityPickerSheet.jsx";
import SelectField from "./SelectField.jsx";

/** The city picker of a form, bound to the react-hook-form field `name`. `label` defaults to "City". */
export default function CityField({ control, name, label, disabled, style }) {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ control, name });
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    return (
        <>
            <SelectField
                label={label ?? t("common.city.label")}
                value={field.value && t(`cities.${field.value}`)}
                error={fieldState.error && translateError(fieldState.error)}
                disabled={disabled}
                onPress={() => setIsPickerOpen(true)}
                style={style}
            />
            <CityPickerSheet
                visible={isPickerOpen}
                value={field.value}
                onChange={field.onChange}
                onClose={() => setIsPickerOpen(false)}
            />
        </>
    );
}
