import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useJoinMatch, useLeaveMatch } from "../../data/matches.js";
import { colors, spacing } from "../../theme/theme.js";
import CurrencyAmount from "../common/CurrencyAmount.jsx";
import PillButton from "../common/PillButton.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import PlayerHeader from "../entities/PlayerHeader.jsx";
import { showErrorMessage } from "../layout/flashMessages.js";
import { getMatchCurrency } from "./matchVisuals.js";

/** A rematch or a challenge's match that waits for the user. `onJoined` receives `{ matchId }`. */
export default function InvitationCard({ match, onJoined }) {
    const { t } = useTranslation();
    const joinMatch = useJoinMatch({ onSuccess: onJoined, onError: showErrorMessage });
    const leaveMatch = useLeaveMatch({ onError: showErrorMessage });
    const request = { matchId: match.id };
    return (
        <SurfaceCard tint={colors.tertiary}>
            <PlayerHeader
                userId={match.hostId}
                caption={t(
                    match.previousMatchId ? "battle.invitation.rematch" : "battle.invitation.challenge",
                )}
            >
                {match.hostStake !== null && (
                    <CurrencyAmount
                        currency={getMatchCurrency(match)}
                        amount={match.hostStake}
                        variant="title"
                    />
                )}
            </PlayerHeader>
            <View style={styles.actions}>
                <PillButton
                    compact
                    variant="secondary"
                    label={t("battle.invitation.decline")}
                    pending={leaveMatch.isPending}
                    disabled={joinMatch.isPending}
                    onPress={() => leaveMatch.mutate(request)}
                    style={styles.action}
                />
                <PillButton
                    compact
                    label={t("battle.invitation.accept")}
                    pending={joinMatch.isPending}
                    disabled={leaveMatch.isPending}
                    onPress={() => joinMatch.mutate(request)}
                    style={styles.action}
                />
            </View>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: "row", gap: spacing.sm },
    action: { flex: 1 },
});
