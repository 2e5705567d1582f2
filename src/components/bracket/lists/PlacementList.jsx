import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, medalColors, sizes, spacing } from "../../../theme/theme.js";
import AppText from "../../common/AppText.jsx";
import CardSegment from "../../common/CardSegment.jsx";
import EmptyState from "../../common/EmptyState.jsx";
import PillButton from "../../common/PillButton.jsx";
import { useBracketLink } from "../useBracketLink.js";
import BracketList from "./BracketList.jsx";
import ChampionCard from "./ChampionCard.jsx";

export default function PlacementList({ bracket, state, onShowReady }) {
    const { t } = useTranslation();
    const { shareLink } = useBracketLink(bracket);
    const { placements } = state;

    if (placements.length === 0) {
        return (
            <EmptyState
                compact
                icon="podium"
                title={t("bracket.placements.emptyTitle")}
                message={t("bracket.placements.emptyMessage")}
                actionLabel={t("bracket.placements.emptyAction")}
                onAction={onShowReady}
            />
        );
    }

    const isFinished = placements[0].rank === 1;
    const header = (
        <View style={styles.header}>
            {isFinished ? (
                <ChampionCard champion={placements[0]} state={state} />
            ) : (
                <AppText color={colors.onSurfaceVariant}>
                    {t("bracket.placements.stillPlaying", {
                        count: bracket.playerNames.length - placements.length,
                    })}
                </AppText>
            )}
            <PillButton
                compact
                variant={isFinished ? "primary" : "secondary"}
                icon="share-variant-outline"
                label={t("bracket.placements.share")}
                onPress={() => shareLink(placements.map(({ rank, name }) => `${rank}. ${name}`))}
            />
        </View>
    );

    function renderPlacement({ item: { rank, name }, index }) {
        return (
            <CardSegment isFirst={index === 0} isLast={index === placements.length - 1}>
                <View
                    accessible
                    role="group"
                    aria-label={t("bracket.placements.row", { rank, name })}
                    style={styles.row}
                >
                    <AppText
                        variant="title"
                        color={medalColors[rank - 1] ?? colors.onSurfaceVariant}
                        style={styles.rank}
                    >
                        {rank}
                    </AppText>
                    <AppText variant="bodyStrong" style={styles.name}>
                        {name}
                    </AppText>
                </View>
            </CardSegment>
        );
    }

    return (
        <BracketList
            data={placements}
            keyExtractor={({ seed }) => String(seed)}
            renderItem={renderPlacement}
            ListHeaderComponent={header}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.gap, paddingBottom: spacing.gap },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: sizes.touchTarget },
    rank: { minWidth: 36 },
    name: { flex: 1, paddingVertical: spacing.xs },
});
