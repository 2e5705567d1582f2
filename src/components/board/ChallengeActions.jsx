import { useNavigation } from "@react-navigation/native";
import { getChallengeStatus, isChallengeActive } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSession } from "../../context/session.js";
import { useAcceptChallenge, useWithdrawFromChallenge } from "../../data/challenges.js";
import { useHostMatch, useJoinMatch } from "../../data/matches.js";
import { usePlayerName } from "../../data/profiles.js";
import { spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import NoticeStrip from "../common/NoticeStrip.jsx";
import PillButton from "../common/PillButton.jsx";
import { showErrorMessage, showFlashMessage } from "../layout/flashMessages.js";
import HiddenContentNotice from "../moderation/HiddenContentNotice.jsx";

/** The next step of a challenge for its author, its accepter or another player. */
export default function ChallengeActions({ challenge, now }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { userId } = useSession();
    const { id: challengeId, authorId, acceptedById, matchId } = challenge;
    const authorName = usePlayerName(authorId);
    const status = getChallengeStatus(challenge, now);
    const hostMatch = useHostMatch();
    const joinMatch = useJoinMatch();
    const acceptChallenge = useAcceptChallenge({
        onSuccess: () => showFlashMessage({ message: t("board.detail.accepted") }),
        onError: showErrorMessage,
    });
    const withdraw = useWithdrawFromChallenge({
        onSuccess: () => showFlashMessage({ message: t("board.detail.withdrawn") }),
        onError: showErrorMessage,
    });
    const matchCallbacks = {
        onSuccess: (match) => navigation.navigate("Match", { matchId: match.matchId }),
        onError: showErrorMessage,
    };

    function renderHint(hintName) {
        return (
            <AppText variant="caption" align="center">
                {t(`board.detail.hints.${hintName}`, { name: authorName })}
            </AppText>
        );
    }

    function handleJoin() {
        if (matchId) {
            joinMatch.mutate({ matchId }, matchCallbacks);
        } else {
            navigation.navigate("JoinMatch");
        }
    }

    if (challenge.hidden) {
        return <HiddenContentNotice />;
    }
    if (!isChallengeActive(challenge, now)) {
        return <NoticeStrip tone="info" message={t(`errors.challenge-${status}`)} />;
    }
    if (userId === authorId) {
        return (
            <>
                <PillButton
                    variant={acceptedById ? "primary" : "secondary"}
                    icon="sword-cross"
                    label={t("board.detail.startBattle")}
                    pending={hostMatch.isPending}
                    onPress={() => hostMatch.mutate({ challengeId }, matchCallbacks)}
                />
                {renderHint(acceptedById ? "host" : "awaitAccept")}
            </>
        );
    }
    if (userId === acceptedById) {
        return (
            <>
                <View style={styles.buttons}>
                    <PillButton
                        variant="secondary"
                        label={t("board.detail.withdraw")}
                        pending={withdraw.isPending}
                        onPress={() => withdraw.mutate({ challengeId })}
                        style={styles.secondaryButton}
                    />
                    <PillButton
                        icon="sword-cross"
                        label={t(matchId ? "board.detail.joinBattle" : "board.detail.startBattle")}
                        pending={joinMatch.isPending}
                        onPress={handleJoin}
                        style={styles.primaryButton}
                    />
                </View>
                {renderHint(matchId ? "join" : "awaitHost")}
            </>
        );
    }
    if (status === "accepted") {
        return <NoticeStrip tone="info" message={t("errors.challenge-accepted")} />;
    }
    return (
        <PillButton
            icon="handshake-outline"
            label={t("board.detail.accept")}
            pending={acceptChallenge.isPending}
            onPress={() => acceptChallenge.mutate({ challengeId })}
        />
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: "row", flexWrap: "wrap-reverse", gap: spacing.sm },
    secondaryButton: { flexGrow: 1 },
    primaryButton: { flexGrow: 3 },
});
