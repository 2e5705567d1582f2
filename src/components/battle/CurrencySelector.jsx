import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { currencyVisuals } from "../../theme/theme.js";
import ChipRow from "../common/ChipRow.jsx";
import FilterChip from "../common/FilterChip.jsx";

/** Chooses what a hosted match is played for: star coins (null) or the tokens of one of `tournaments`. */
export default function CurrencySelector({ tournaments, tournamentId, onChange }) {
    const { t } = useTranslation();
    if (tournaments.length === 0) {
        return null;
    }
    return (
        <ChipRow>
            <FilterChip
                icon={currencyVisuals.coins.icon}
                label={t("battle.currency.coins")}
                selected={tournamentId === null}
                onPress={() => onChange(null)}
            />
            {tournaments.map(({ id, name }) => (
                <FilterChip
                    key={id}
                    icon="trophy-outline"
                    label={t("battle.currency.tokens", { name })}
                    selected={tournamentId === id}
                    onPress={() => onChange(id)}
                    style={styles.chip}
                />
            ))}
        </ChipRow>
    );
}

const styles = StyleSheet.create({
    chip: { maxWidth: 240 },
});
