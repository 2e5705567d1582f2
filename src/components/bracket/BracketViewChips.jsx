import { BRACKET_SECTIONS } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/theme.js";
import ChipRow from "../common/ChipRow.jsx";
import FilterChip from "../common/FilterChip.jsx";
import RoundIconButton from "../common/RoundIconButton.jsx";

const CHIP_VIEWS = ["ready", ...BRACKET_SECTIONS];

export default function BracketViewChips({ view, readyCount, onChange }) {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            <View style={styles.chips}>
                <ChipRow>
                    {CHIP_VIEWS.map((chipView) => (
                        <FilterChip
                            key={chipView}
                            label={t(`bracket.views.${chipView}`, { count: readyCount })}
                            selected={chipView === view}
                            onPress={() => onChange(chipView)}
                        />
                    ))}
                </ChipRow>
            </View>
            <RoundIconButton
                variant={view === "placements" ? "primary" : "plain"}
                icon="podium"
                label={t("bracket.views.placements")}
                onPress={() => onChange("placements")}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
    // The chips scroll to the screen's left edge, and end before the button.
    chips: { flex: 1, marginLeft: -spacing.screen, paddingHorizontal: spacing.screen },
});
