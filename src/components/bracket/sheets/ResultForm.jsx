import { bracketScoresSchema } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { translateError } from "../../../locales/translateError.js";
import { colors, spacing } from "../../../theme/theme.js";
import FieldError from "../../common/FieldError.jsx";
import PillButton from "../../common/PillButton.jsx";
import StatusText from "../../common/StatusText.jsx";
import { MATCH_SIDES } from "../matchText.js";
import ScorePicker from "./ScorePicker.jsx";

/**
 * The scores of `match` and the buttons that submit them as `{ aScore, bScore, winner }`. A `conflict` element
 * replaces the buttons; the typed scores stay. `onClear` is given only when the match has a result.
 */
export default function ResultForm({ match, conflict, error, pending, onSubmit, onWalkover, onClear }) {
    const { t } = useTranslation();
    const [scores, setScores] = useState({
        aScore: String(match.aScore ?? ""),
        bScore: String(match.bScore ?? ""),
    });
    const { data: outcome, error: scoresError } = bracketScoresSchema.safeParse(scores);
    const hasBothScores = scores.aScore !== "" && scores.bScore !== "";
    const shownError = hasBothScores && scoresError ? scoresError.issues[0] : error;

    return (
        <>
            {MATCH_SIDES.map((side) => (
                <ScorePicker
                    key={side}
                    name={match[`${side}Name`]}
                    seed={match[`${side}Seed`]}
                    value={scores[`${side}Score`]}
                    isWinner={outcome?.winner === side}
                    disabled={pending}
                    onChange={(text) => setScores({ ...scores, [`${side}Score`]: text })}
                />
            ))}
            {conflict ?? (
                <View style={styles.actions}>
                    {shownError ? (
                        <FieldError message={translateError(shownError)} style={styles.error} />
                    ) : (
                        <StatusText color={outcome && colors.primary}>
                            {outcome
                                ? t("bracket.result.wins", { name: match[`${outcome.winner}Name`] })
                                : t("bracket.result.hint")}
                        </StatusText>
                    )}
                    <PillButton
                        label={t("bracket.result.save")}
                        disabled={!outcome}
                        pending={pending}
                        onPress={() => onSubmit(outcome)}
                    />
                    <View style={styles.otherActions}>
                        <PillButton
                            variant="text"
                            label={t("bracket.result.walkover")}
                            disabled={pending}
                            onPress={onWalkover}
                        />
                        {onClear && (
                            <PillButton
                                variant="text"
                                color={colors.error}
                                label={t("bracket.result.clear")}
                                disabled={pending}
                                onPress={onClear}
                            />
                        )}
                    </View>
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    actions: { gap: spacing.sm },
    error: { justifyContent: "center" },
    otherActions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
});
