import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { applyOpacity } from "../../theme/colorMath.js";
import { colors, radii, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import GradientFill from "../common/GradientFill.jsx";
import PressableSurface from "../common/PressableSurface.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import ImageViewer from "../media/ImageViewer.jsx";
import DialogPortal from "../modals/DialogPortal.jsx";
import TournamentPoster from "./TournamentPoster.jsx";
import TournamentStatusBadge from "./TournamentStatusBadge.jsx";
import { useTournamentSummary } from "./useTournamentSummary.js";

const HEIGHT = 200;
const COMPACT_HEIGHT = 140;
const TOP_TO_HEIGHT_RATIO = 1.15;
const MAX_HEADLINE_LENGTH = 24;
// The scrim belongs to the text, so a name of any length stays readable. An uploaded poster may be white.
const SCRIM_OPACITIES = { drawn: [0, 0.5, 0.78], uploaded: [0, 0.72, 0.84, 0.92] };

function getScrimColors(posterUrl) {
    return SCRIM_OPACITIES[posterUrl ? "uploaded" : "drawn"].map((opacity) =>
        applyOpacity(colors.surfaceContainerLowest, opacity),
    );
}

/** The poster with the status, name and summary on it. An uploaded poster opens full screen. */
export default function TournamentHero({ tournament }) {
    const { t } = useTranslation();
    const [isViewerOpen, setIsViewerOpen] = useState(false);
    const minHeight = useIsCompactScreen() ? COMPACT_HEIGHT : HEIGHT;
    const summary = useTournamentSummary(tournament);
    const { name, status, posterUrl } = tournament;
    return (
        <View style={[styles.hero, { minHeight }]}>
            <TournamentPoster
                tournament={tournament}
                topSize={minHeight * TOP_TO_HEIGHT_RATIO}
                topStyle={styles.top}
            />
            <View style={styles.text}>
                <GradientFill colors={getScrimColors(posterUrl)} direction="vertical" />
                <View style={styles.badge}>
                    <TournamentStatusBadge status={status} />
                </View>
                <AppText
                    role="heading"
                    aria-level={2}
                    variant={name.length > MAX_HEADLINE_LENGTH ? "title" : "headline"}
                    color={colors.white}
                >
                    {name}
                </AppText>
                <AppText variant="caption">{summary}</AppText>
            </View>
            {posterUrl && (
                <PressableSurface
                    label={t("events.detail.viewPoster")}
                    onPress={() => setIsViewerOpen(true)}
                    style={styles.fill}
                />
            )}
            {posterUrl && isViewerOpen && (
                <DialogPortal>
                    <ImageViewer urls={[posterUrl]} initialIndex={0} onClose={() => setIsViewerOpen(false)} />
                </DialogPortal>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    hero: { justifyContent: "flex-end", borderRadius: radii.card, overflow: "hidden" },
    fill: { position: "absolute", inset: 0 },
    top: { position: "absolute", top: -spacing.xl, right: -spacing.xxl },
    text: { gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.xl },
    badge: {
        alignSelf: "flex-start",
        borderRadius: radii.badge,
        backgroundColor: colors.surfaceContainerLowest,
    },
});
