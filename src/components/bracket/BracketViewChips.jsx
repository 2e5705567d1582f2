import { BRACKET_SECTIONS } from "@spinward/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import ChipRow from "../common/ChipRow.jsx";
import FilterChip from "../common/FilterChip.jsx";
import RoundIconButton from "../common/RoundIconButton.jsx";

const CHIP_VIEWS = ["ready", ...BRACKET_SECTIONS];

function BracketViewChips({ view, readyCount, onChange }) {
    const { t } = useTranslation();
    return (
        <ChipRow>
            {CHIP_VIEWS.map((chipView) => (
                <FilterChip
                    key={chipView}
                    label={t(`bracket.views.${chipView}`, { count: readyCount })}
                    selected={chipView === view}
                    onPress={() => onChange(chipView)}
                />
            ))}
            <RoundIconButton
                variant={view === "placements" ? "primary" : "plain"}
                icon="podium"
                label={t("bracket.views.placements")}
                onPress={() => onChange("placements")}
            />
        </ChipRow>
    );
}

export default memo(BracketViewChips);
