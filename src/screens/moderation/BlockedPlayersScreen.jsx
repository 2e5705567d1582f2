import { useTranslation } from "react-i18next";

import AppText from "../../components/common/AppText.jsx";
import EmptyState from "../../components/common/EmptyState.jsx";
import SkeletonList from "../../components/common/SkeletonList.jsx";
import { showErrorMessage, showFlashMessage } from "../../components/layout/flashMessages.js";
import PagedList from "../../components/layout/PagedList.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import PlayerActionRow from "../../components/moderation/PlayerActionRow.jsx";
import { useBlockedUsers, useUnblockUser } from "../../data/blockedUsers.js";
import { colors, spacing } from "../../theme/theme.js";
import { formatDay } from "../../utils/formatting.js";

export default function BlockedPlayersScreen() {
    const { t } = useTranslation();
    const blockedUsers = useBlockedUsers();
    const unblockUser = useUnblockUser({
        onSuccess: () => showFlashMessage({ message: t("moderation.blockedList.unblocked") }),
        onError: showErrorMessage,
    });
    const rows = blockedUsers.data ?? [];

    return (
        <ScreenLayout title={t("moderation.blockedList.title")} updatedAt={blockedUsers.updatedAt}>
            <PagedList
                query={{ ...blockedUsers, rows, error: blockedUsers.data ? null : blockedUsers.error }}
                gap={spacing.sm}
                header={
                    rows.length > 0 && (
                        <AppText color={colors.onSurfaceVariant}>{t("moderation.block.message")}</AppText>
                    )
                }
                renderItem={({ item: { id, createdAt } }) => (
                    <PlayerActionRow
                        userId={id}
                        caption={formatDay(createdAt)}
                        actionLabel={t("moderation.block.unblock")}
                        actionLabelKey="moderation.block.unblockPlayer"
                        pending={unblockUser.isPending && unblockUser.variables === id}
                        onAction={() => unblockUser.mutate(id)}
                    />
                )}
                skeleton={<SkeletonList />}
                empty={
                    <EmptyState
                        icon="account-heart-outline"
                        title={t("moderation.blockedList.emptyTitle")}
                        message={t("moderation.blockedList.emptyMessage")}
                    />
                }
            />
        </ScreenLayout>
    );
}
