import {
    BRACKET_LIMITS,
    findDuplicateNames,
    findUnlistedNames,
    getPaddedBracketSize,
    shuffleNames,
} from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useImportEntrants } from "../../../data/brackets/brackets.js";
import AppText from "../../common/AppText.jsx";
import ChipRow from "../../common/ChipRow.jsx";
import FilterChip from "../../common/FilterChip.jsx";
import NoticeStrip from "../../common/NoticeStrip.jsx";
import SectionHeader from "../../common/SectionHeader.jsx";
import TextField from "../../common/TextField.jsx";
import { showErrorMessage, showFlashMessage } from "../../layout/flashMessages.js";
import ConfirmSheet from "../../modals/ConfirmSheet.jsx";

const MAX_LISTED_DUPLICATES = 5;

function describeSize(t, playerCount) {
    if (playerCount < BRACKET_LIMITS.minPlayerCount || playerCount > BRACKET_LIMITS.maxPlayerCount) {
        return t("bracket.setup.needPlayers");
    }
    const paddedSize = getPaddedBracketSize(playerCount);
    const count = paddedSize - playerCount;
    return count === 0
        ? t("bracket.setup.noByes", { paddedSize })
        : t("bracket.setup.byes", { paddedSize, count });
}

/** The ways to fill and order `playerList` (see usePlayerList), and a summary of the bracket it would give. */
export default function PlayerListTools({ playerList, tournamentId }) {
    const { t } = useTranslation();
    const entrantImport = useImportEntrants();
    const [isRemovalOpen, setIsRemovalOpen] = useState(false);
    const { names, typedCount, setNames } = playerList;
    const duplicateNames = findDuplicateNames(names).slice(0, MAX_LISTED_DUPLICATES);

    function handleImport() {
        entrantImport.mutate(tournamentId, {
            onError: showErrorMessage,
            onSuccess(entrantNames) {
                const newNames = findUnlistedNames(entrantNames, names);
                playerList.appendNames(newNames);
                showFlashMessage({ message: t("bracket.setup.imported", { count: newNames.length }) });
            },
        });
    }

    function handleRemoveAll() {
        setNames([]);
        setIsRemovalOpen(false);
    }

    return (
        <>
            <TextField
                multiline
                label={t("bracket.setup.namesField")}
                placeholder={t("bracket.setup.namesPlaceholder")}
                value={playerList.typedText}
                onChangeText={playerList.setTypedText}
                autoCorrect={false}
            />
            <ChipRow wrap>
                {typedCount > 0 && (
                    <FilterChip
                        icon="plus"
                        label={t("bracket.setup.add", { count: typedCount })}
                        onPress={() => setNames(names)}
                    />
                )}
                {tournamentId && (
                    <FilterChip
                        icon="account-multiple-plus-outline"
                        label={t("bracket.setup.import")}
                        disabled={entrantImport.isPending}
                        onPress={handleImport}
                    />
                )}
                <FilterChip
                    icon="shuffle-variant"
                    label={t("bracket.setup.shuffle")}
                    disabled={names.length < 2}
                    onPress={() => setNames(shuffleNames(names, Math.random))}
                />
            </ChipRow>
            <SectionHeader
                title={t("bracket.playerCount", { count: names.length })}
                actionLabel={t("bracket.setup.removeAll")}
                onAction={names.length > 0 ? () => setIsRemovalOpen(true) : undefined}
            />
            <AppText variant="caption">{describeSize(t, names.length)}</AppText>
            {duplicateNames.length > 0 && (
                <NoticeStrip message={t("bracket.setup.duplicates", { names: duplicateNames.join(", ") })} />
            )}
            <ConfirmSheet
                danger
                visible={isRemovalOpen}
                title={t("bracket.setup.removeAllTitle")}
                confirmLabel={t("bracket.setup.removeAll")}
                onConfirm={handleRemoveAll}
                onClose={() => setIsRemovalOpen(false)}
            />
        </>
    );
}
