import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useProfile } from "../../data/profiles.js";
import { colors, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import StatusBadge from "../common/StatusBadge.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import PlayerHeader from "../entities/PlayerHeader.jsx";
import { describeChallengeStatus, describeChallengeTime, describePlayerRecord } from "./describeChallenge.js";

/** Everything that a challenge says, and who has accepted it. */
export default function ChallengeSummary({ challenge, now }) {
    const { t } = useTranslation();
    const { authorId, acceptedById, venue, note } = challenge;
    const { data: author } = useProfile(authorId);
    const { data: accepter } = useProfile(acceptedById);
    const status = describeChallengeStatus(challenge, now);

    return (
        <SurfaceCard>
            <PlayerHeader userId={authorId} caption={describePlayerRecord(author)} />
            <AppText selectable role="heading" aria-level={2} variant="headline">
                {venue}
            </AppText>
            <View style={styles.badges}>
                <StatusBadge {...describeChallengeTime(challenge, now)} />
                <StatusBadge
                    icon="map-marker"
                    label={t(`cities.${challenge.city}`)}
                    color={colors.secondary}
                />
                {status && <StatusBadge {...status} />}
            </View>
            {note ? <AppText selectable>{note}</AppText> : null}
            {acceptedById && (
                <PlayerHeader
                    userId={acceptedById}
                    caption={describePlayerRecord(accepter)}
                    style={styles.accepter}
                >
                    <StatusBadge
                        icon="sword-cross"
                        label={t("board.detail.opponent")}
                        color={colors.tertiary}
                    />
                </PlayerHeader>
            )}
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    accepter: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.hairline },
});
