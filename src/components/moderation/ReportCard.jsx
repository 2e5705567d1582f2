import { useNavigation } from "@react-navigation/native";
import { HIDEABLE_TARGET_TYPES } from "@spinward/domain";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../theme/theme.js";
import { formatRelativeTime } from "../../utils/formatting.js";
import { getTargetRoute } from "../../utils/getTargetRoute.js";
import AppText from "../common/AppText.jsx";
import PillButton from "../common/PillButton.jsx";
import RoundIconButton from "../common/RoundIconButton.jsx";
import StatusBadge from "../common/StatusBadge.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import PlayerHeader from "../entities/PlayerHeader.jsx";

const THUMBNAIL_SIZE = 72;
const TEXT_LINE_LIMIT = 12;

/** A report with its evidence. `onDecide` receives "hide", "restore", "dismiss" or "suspend". */
export default function ReportCard({ report, now, pendingAction, onDecide }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { targetType, status, reasons, reporterCount, imageUrls } = report;
    const isHideable = HIDEABLE_TARGET_TYPES.includes(targetType);
    const actions = status === "open" ? ["dismiss", "hide", "suspend"] : ["restore", "suspend"];
    const caption = [
        reporterCount > 0 && t("moderation.queue.reporterCount", { count: reporterCount }),
        formatRelativeTime(report.time, now),
    ]
        .filter(Boolean)
        .join(" · ");

    return (
        <SurfaceCard role="group">
            <PlayerHeader userId={report.authorId} caption={caption}>
                {/* Only its members can read a tournament. */}
                {targetType !== "tournament" && (
                    <RoundIconButton
                        icon="arrow-top-right"
                        label={t("moderation.queue.openItem")}
                        onPress={() => navigation.navigate(...getTargetRoute(report))}
                    />
                )}
            </PlayerHeader>
            <View style={styles.wrappingRow}>
                <StatusBadge label={t(`moderation.targetTypes.${targetType}`)} color={colors.tertiary} />
                {reasons.map((reason) => (
                    <StatusBadge
                        key={reason}
                        icon="flag"
                        label={t(`moderation.reasons.${reason}`)}
                        color={colors.error}
                    />
                ))}
            </View>
            <View style={styles.evidence}>
                <AppText selectable numberOfLines={isHideable ? TEXT_LINE_LIMIT : undefined}>
                    {report.text}
                </AppText>
            </View>
            {imageUrls.length > 0 && (
                <View style={styles.wrappingRow}>
                    {imageUrls.map((url, index) => (
                        <Image
                            key={url}
                            source={url}
                            alt={t("moderation.queue.photo", { number: index + 1 })}
                            style={styles.thumbnail}
                        />
                    ))}
                </View>
            )}
            <View style={styles.wrappingRow}>
                {actions.map((action) => (
                    <PillButton
                        key={action}
                        compact
                        variant="secondary"
                        color={action === "suspend" ? colors.error : undefined}
                        label={t(
                            `moderation.actions.${action === "hide" && !isHideable ? "redact" : action}`,
                        )}
                        pending={pendingAction === action}
                        disabled={Boolean(pendingAction) && pendingAction !== action}
                        onPress={() => onDecide(action)}
                        style={styles.action}
                    />
                ))}
            </View>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    wrappingRow: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    evidence: {
        padding: spacing.md,
        borderRadius: radii.tile,
        backgroundColor: colors.surfaceContainerLowest,
    },
    thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.tile },
    action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
