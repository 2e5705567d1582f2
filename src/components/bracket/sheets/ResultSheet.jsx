import { findDependentMatches, hasSameBracketOutcome } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSaveResult } from "../../../data/brackets/results.js";
import { showFlashMessage } from "../../layout/flashMessages.js";
import ActionSheet from "../../modals/ActionSheet.jsx";
import BottomSheet from "../../modals/BottomSheet.jsx";
import { formatMatchTitle, getOtherSide, MATCH_SIDES } from "../matchText.js";
import DependentsSheet from "./DependentsSheet.jsx";
import ResultConflict from "./ResultConflict.jsx";
import ResultForm from "./ResultForm.jsx";
import UnlockSheet from "./UnlockSheet.jsx";

const NO_SCORES = { aScore: null, bScore: null };

/**
 * Enters, corrects or clears the result of `match`, which stays live while the sheet is open and is undefined once
 * the match no longer exists.
 */
export default function ResultSheet({ bracket, results, match, isOwner, onClose }) {
    const { t } = useTranslation();
    // The match as this editor last accepted it. A difference from `match` is another editor's change.
    const [seenMatch, setSeenMatch] = useState(match);
    const [seenSeedingVersion] = useState(bracket.seedingVersion);
    const [unconfirmedResult, setUnconfirmedResult] = useState(null);
    const [sheetName, setSheetName] = useState(null);
    const saving = useSaveResult();
    const { slot, aSeed, bSeed } = seenMatch;

    const isSaving = saving.isPending || saving.isSuccess;
    const hasSamePlayers =
        bracket.seedingVersion === seenSeedingVersion && match?.aSeed === aSeed && match.bSeed === bSeed;
    const hasConflict = !isSaving && !(hasSamePlayers && hasSameBracketOutcome(match, seenMatch));
    // The list must not empty itself when this editor's own change arrives.
    const displayedResults = isSaving ? saving.variables.seenResults : results;

    function saveResult(variables) {
        saving.mutate(variables, {
            onSuccess() {
                const messageKey = variables.newResult.winner
                    ? "bracket.result.saved"
                    : "bracket.result.clearedMessage";
                showFlashMessage({ message: t(messageKey, { slot }) });
                onClose();
            },
            onError({ reason }) {
                if (reason === "permission-denied" && !isOwner) {
                    setSheetName("unlock");
                } else if (reason === "dependents-changed") {
                    setUnconfirmedResult(variables.newResult);
                }
            },
        });
    }

    function handleOutcome(outcome) {
        const newResult = { slot, aSeed, bSeed, ...outcome };
        if (!newResult.winner || findDependentMatches(bracket.playerNames, results, newResult).length > 0) {
            saving.reset();
            setUnconfirmedResult(newResult);
        } else {
            saveResult({ bracket, seenResults: results, newResult });
        }
    }

    function handleContinue() {
        saving.reset();
        setUnconfirmedResult(null);
        setSeenMatch(match);
    }

    const walkoverActions = MATCH_SIDES.map((winner) => ({
        label: t("bracket.result.walkoverChoice", {
            seed: seenMatch[`${winner}Seed`],
            name: seenMatch[`${winner}Name`],
        }),
        description: t("bracket.result.walkoverAbsent", { name: seenMatch[`${getOtherSide(winner)}Name`] }),
        icon: "account-arrow-right-outline",
        onPress: () => handleOutcome({ ...NO_SCORES, winner }),
    }));
    const conflict = (
        <ResultConflict
            latestMatch={hasSamePlayers ? match : null}
            onContinue={handleContinue}
            onClose={onClose}
        />
    );
    const error =
        saving.error?.reason === "permission-denied" ? { reason: "bracket-edit-locked" } : saving.error;

    return (
        <>
            <BottomSheet visible title={formatMatchTitle(t, seenMatch)} onClose={() => isSaving || onClose()}>
                <ResultForm
                    match={seenMatch}
                    conflict={hasConflict ? conflict : null}
                    error={error}
                    pending={isSaving}
                    onSubmit={handleOutcome}
                    onWalkover={() => setSheetName("walkover")}
                    onClear={seenMatch.winner && (() => handleOutcome({ ...NO_SCORES, winner: null }))}
                />
            </BottomSheet>
            <ActionSheet
                visible={sheetName === "walkover" && !hasConflict}
                title={t("bracket.result.walkoverTitle")}
                actions={walkoverActions}
                onClose={() => setSheetName(null)}
            />
            {unconfirmedResult && !hasConflict && (
                <DependentsSheet
                    match={seenMatch}
                    winner={unconfirmedResult.winner}
                    dependents={findDependentMatches(
                        bracket.playerNames,
                        displayedResults,
                        unconfirmedResult,
                    )}
                    error={error}
                    pending={isSaving}
                    onConfirm={() =>
                        saveResult({ bracket, seenResults: results, newResult: unconfirmedResult })
                    }
                    onClose={() => setUnconfirmedResult(null)}
                />
            )}
            {sheetName === "unlock" && (
                <UnlockSheet
                    bracket={bracket}
                    message={t("bracket.access.expiredMessage")}
                    onUnlocked={() => saveResult(saving.variables)}
                    onClose={() => setSheetName(null)}
                />
            )}
        </>
    );
}
