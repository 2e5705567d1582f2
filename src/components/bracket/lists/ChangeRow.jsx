import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSession } from "../../../context/session.js";
import { colors, spacing } from "../../../theme/theme.js";
import { formatDayAndTime } from "../../../utils/formatting.js";
import AppText from "../../common/AppText.jsx";
import { formatMatchSummary } from "../matchText.js";
import ResultAuthor from "./ResultAuthor.jsx";

function formatResultSummary(t, result, playerNames) {
    const [aName, bName] = [playerNames[result.aSeed - 1], playerNames[result.bSeed - 1]];
    return formatMatchSummary(t, { ...result, status: "finished", aName, bName });
}

/** One entry of the change history. */
export default function ChangeRow({ change: { result, previousResult, clearedCount }, playerNames }) {
    const { t } = useTranslation();
    const canReadProfiles = useSession().status === "ready";
    return (
        <View style={styles.row}>
            <AppText variant="code" color={colors.onSurfaceVariant} style={styles.slot}>
                {result.slot}
            </AppText>
            <View style={styles.text}>
                <AppText variant="bodyStrong">
                    {result.winner
                        ? formatResultSummary(t, result, playerNames)
                        : t("bracket.history.cleared")}
                </AppText>
                {previousResult && (
                    <AppText variant="caption">
                        {t("bracket.history.previous", {
                            summary: formatResultSummary(t, previousResult, playerNames),
                        })}
                    </AppText>
                )}
                {clearedCount > 0 && (
                    <AppText variant="caption" color={colors.error}>
                        {t("bracket.history.clearedCount", { count: clearedCount })}
                    </AppText>
                )}
                <AppText variant="caption">
                    {formatDayAndTime(result.createdAt)}
                    {canReadProfiles && <ResultAuthor authorId={result.authorId} />}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm, paddingVertical: spacing.sm },
    slot: { minWidth: 50 },
    text: { flex: 1, gap: spacing.xxs },
});
