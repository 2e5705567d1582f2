import { useTranslation } from "react-i18next";

import { useUnblockUser } from "../../data/blockedUsers.js";
import { usePlayerName } from "../../data/profiles.js";
import { colors } from "../../theme/theme.js";
import EmptyState from "../common/EmptyState.jsx";
import { showErrorMessage } from "../layout/flashMessages.js";

/** Stands in for an item whose author the user has blocked. */
export default function BlockedContentState({ authorId }) {
    const { t } = useTranslation();
    const name = usePlayerName(authorId);
    const unblockUser = useUnblockUser({ onError: showErrorMessage });

    return (
        <EmptyState
            icon="account-cancel-outline"
            color={colors.outline}
            title={t("moderation.block.done", { name })}
            message={t("moderation.block.contentHidden")}
            actionLabel={t("moderation.block.unblock")}
            actionPending={unblockUser.isPending}
            onAction={() => unblockUser.mutate(authorId)}
        />
    );
}
