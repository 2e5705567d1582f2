import { BRACKET_SECTIONS } from "@spinward/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/theme.js";
import ChipRow from "../common/ChipRow.jsx";
import FilterChip from "../common/FilterChip.jsx";
import RoundIconButton from "../common/RoundIconButton.jsx";

const CHIP_VIEWS = ["ready", ...BRACKET_SECTIONS];

function BracketViewChips({ view, readyCount, onChange }) {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            <ChipRow style={styles.chips}>
                {CHIP_VIEWS.map((chipView) => (
                    <FilterChip
                        key={chipView}
                        label={t(`bracket.views.${chipView}`, { count: readyCount })}
                        selected={chipView === view}
                        onPress={() => onChange(chipView)}
                    />
                ))}
            </ChipRow>
            <RoundIconButton
                variant={view === "placements" ? "primary" : "plain"}
                icon="podium"
                label={t("bracket.views.placements")}
                onPress={() => onChange("placements")}
            />
        </View>
    );
}

export default memo(BracketViewChips);

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    chips: { flexGrow: 1, flexShrink: 1, marginRight: 0 },
});
