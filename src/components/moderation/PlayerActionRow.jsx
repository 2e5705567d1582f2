import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePlayerName } from "../../data/profiles.js";
import { spacing } from "../../theme/theme.js";
import PillButton from "../common/PillButton.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import PlayerHeader from "../entities/PlayerHeader.jsx";

/** A player in a card, with one button. `actionLabelKey` names it for screen readers, with `{{name}}`. */
export default function PlayerActionRow({ userId, caption, actionLabel, actionLabelKey, pending, onAction }) {
    const { t } = useTranslation();
    const name = usePlayerName(userId);

    return (
        <SurfaceCard style={styles.card}>
            <PlayerHeader userId={userId} caption={caption}>
                <PillButton
                    compact
                    variant="secondary"
                    label={actionLabel}
                    accessibilityLabel={t(actionLabelKey, { name })}
                    pending={pending}
                    onPress={onAction}
                />
            </PlayerHeader>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.md },
});
