import { useState } from "react";
import { useTranslation } from "react-i18next";
import CityPickerSheet from "./CityPickerSheet.jsx";
import FilterChip from "./FilterChip.jsx";

/** The city filter of a list, named "City: Taipei". `value` is a city code, or null for all cities. */
export default function CityChip({ value, onChange, allowAll = true }) {
    const { t } = useTranslation();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const cityName = value ? t(`cities.${value}`) : t("common.city.all");
    return (
        <>
            <FilterChip
                icon="map-marker"
                trailingIcon="chevron-down"
                label={cityName}
                accessibilityLabel={`${t("common.city.label")}: ${cityName}`}
                onPress={() => setIsPickerOpen(true)}
            />
            <CityPickerSheet
                visible={isPickerOpen}
                value={value}
                allowAll={allowAll}
                onChange={onChange}
                onClose={() => setIsPickerOpen(false)}
            />
        </>
    );
}
