import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePlayerName } from "../../data/profiles.js";
import { colors, spacing } from "../../theme/theme.js";
import { formatDayAndTime } from "../../utils/formatting.js";
import RoundIconButton from "../common/RoundIconButton.jsx";
import StatusBadge from "../common/StatusBadge.jsx";
import PlayerHeader from "../entities/PlayerHeader.jsx";

export default function EntrantRow({ entry, isOrganiser, onRemove }) {
    const { t } = useTranslation();
    const name = usePlayerName(entry.userId);
    return (
        <PlayerHeader
            userId={entry.userId}
            caption={t("events.entrants.joined", { time: formatDayAndTime(entry.joinedAt) })}
            style={styles.row}
        >
            {isOrganiser && <StatusBadge label={t("events.about.organiser")} color={colors.tertiary} />}
            {onRemove && (
                <RoundIconButton
                    variant="plain"
                    icon="account-remove-outline"
                    label={t("events.remove.action", { name })}
                    color={colors.error}
                    onPress={onRemove}
                />
            )}
        </PlayerHeader>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: spacing.sm },
});
