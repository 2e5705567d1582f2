import { useTranslation } from "react-i18next";
import { View } from "react-native";

import MenuRow from "../../common/MenuRow.jsx";
import PillButton from "../../common/PillButton.jsx";
import BottomSheet from "../../modals/BottomSheet.jsx";
import { formatStageName } from "../matchText.js";

/** Jumps to a round with `onJump(section, slot)`, and switches between the grid and the list. */
export default function RoundPickerSheet({ rounds, isListMode, onToggleListMode, onJump, onClose }) {
    const { t } = useTranslation();

    function renderRound({ section, number, stage, matches }) {
        const playableMatches = matches.filter(({ status }) => status !== "bye");
        const playedCount = matches.filter(({ status }) => status === "finished").length;
        const target = matches.find(({ status }) => status === "ready") ?? playableMatches[0] ?? matches[0];
        const progressText =
            playableMatches.length > 0
                ? t("bracket.grid.roundProgress", { playedCount, matchCount: playableMatches.length })
                : t("bracket.grid.onlyByes");
        return (
            <MenuRow
                key={`${section}-${number}`}
                label={formatStageName(t, stage, number)}
                value={progressText}
                onPress={() => onJump(section, target.slot)}
            />
        );
    }

    const footer = (
        <PillButton
            variant="secondary"
            icon={isListMode ? "tournament" : "view-agenda-outline"}
            label={t(isListMode ? "bracket.grid.showGrid" : "bracket.grid.showList")}
            onPress={onToggleListMode}
        />
    );
    return (
        <BottomSheet visible title={t("bracket.grid.rounds")} footer={footer} onClose={onClose}>
            <View>{rounds.map(renderRound)}</View>
        </BottomSheet>
    );
}
