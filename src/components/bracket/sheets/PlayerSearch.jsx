import { getBracketPlayerProgress, searchBracketPlayers } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "../../common/AppText.jsx";
import MenuRow from "../../common/MenuRow.jsx";
import TextField from "../../common/TextField.jsx";
import { getSideText } from "../matchText.js";

const MAX_ROW_COUNT = 20;

function describeProgress(t, seed, { nextMatch, rank }) {
    if (!nextMatch) {
        return t("bracket.search.finished", { rank });
    }
    return t(nextMatch.status === "ready" ? "bracket.search.playsNow" : "bracket.search.playsNext", {
        slot: nextMatch.slot,
        opponent: getSideText(t, nextMatch, nextMatch.aSeed === seed ? "b" : "a"),
    });
}

/** Finds a player, and jumps to their next or last match with `onJump(section, slot, seed)`. */
export default function PlayerSearch({ playerNames, state, onJump }) {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState("");
    const players = searchBracketPlayers(playerNames, searchText);

    function renderPlayer({ seed, name }) {
        const progress = getBracketPlayerProgress(state, seed);
        const { winCount, lossCount, nextMatch, finishedMatches } = progress;
        const match = nextMatch ?? finishedMatches[finishedMatches.length - 1];
        const description = describeProgress(t, seed, progress);
        return (
            <MenuRow
                key={seed}
                label={`${seed}. ${name}`}
                description={description}
                accessibilityHint={description}
                value={t("bracket.search.record", { winCount, lossCount })}
                onPress={() => onJump(match.section, match.slot, seed)}
            />
        );
    }

    return (
        <>
            <TextField
                autoFocus
                label={t("bracket.search.field")}
                value={searchText}
                onChangeText={setSearchText}
                autoCorrect={false}
                returnKeyType="search"
            />
            <View>{players.slice(0, MAX_ROW_COUNT).map(renderPlayer)}</View>
            {players.length === 0 && <AppText variant="caption">{t("bracket.search.none")}</AppText>}
            {players.length > MAX_ROW_COUNT && (
                <AppText variant="caption">
                    {t("bracket.search.more", { count: players.length - MAX_ROW_COUNT })}
                </AppText>
            )}
        </>
    );
}
