import { searchCities } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { colors } from "../../theme/theme.js";
import AppText from "./AppText.jsx";
import ChipRow from "./ChipRow.jsx";
import FilterChip from "./FilterChip.jsx";
import TextField from "./TextField.jsx";

/** The content of `CityPickerSheet`: a search field and one radio chip per matching city. */
export default function CityOptions({ value, allowAll, onSelect }) {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState("");
    const cityCodes = searchCities(searchText);

    function handleSearchSubmit() {
        if (cityCodes.length === 1) {
            onSelect(cityCodes[0]);
        }
    }

    return (
        <>
            <TextField
                label={t("common.city.search")}
                value={searchText}
                onChangeText={setSearchText}
                onSubmitEditing={handleSearchSubmit}
                autoCorrect={false}
                returnKeyType="search"
            />
            <ChipRow wrap>
                {allowAll && !searchText && (
                    <FilterChip
                        icon="earth"
                        label={t("common.city.all")}
                        selected={value === null}
                        onPress={() => onSelect(null)}
                    />
                )}
                {cityCodes.map((code) => (
                    <FilterChip
                        key={code}
                        label={t(`cities.${code}`)}
                        selected={code === value}
                        onPress={() => onSelect(code)}
                    />
                ))}
            </ChipRow>
            {cityCodes.length === 0 && (
                <AppText color={colors.onSurfaceVariant} align="center">
                    {t("common.city.noMatch")}
                </AppText>
            )}
        </>
    );
}
