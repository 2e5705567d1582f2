import { useNavigation } from "@react-navigation/native";
import { canMarkPostSold } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSetPostSold } from "../../data/posts.js";
import { showErrorMessage, showFlashMessage } from "../layout/flashMessages.js";
import ActionSheet from "../modals/ActionSheet.jsx";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";

/** What an author can do with a post. `deletion` is the screen's `useDeletePost`, which outlives the post. */
export default function PostAuthorMenu({ post, deletion, visible, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
    const soldUpdate = useSetPostSold(post.id, {
        onSuccess: (_, sold) =>
            showFlashMessage({
                message: t(sold ? "community.detail.markedSold" : "community.detail.markedAvailable"),
            }),
        onError: showErrorMessage,
    });

    const actions = [
        {
            icon: "pencil-outline",
            label: t("community.detail.edit"),
            onPress: () => navigation.navigate("PostComposer", { postId: post.id }),
        },
        canMarkPostSold(post) && {
            icon: post.sold ? "tag-outline" : "tag-check-outline",
            label: t(post.sold ? "community.detail.markAvailable" : "community.detail.markSold"),
            disabled: soldUpdate.isPending,
            onPress: () => soldUpdate.mutate(!post.sold),
        },
        {
            icon: "trash-can-outline",
            label: t("community.detail.delete"),
            danger: true,
            onPress: () => setIsConfirmingDeletion(true),
        },
    ];

    return (
        <>
            <ActionSheet visible={visible} actions={actions} onClose={onClose} />
            <ConfirmSheet
                danger
                visible={isConfirmingDeletion}
                title={t("community.detail.deleteTitle")}
                message={t("community.detail.deleteMessage")}
                confirmLabel={t("common.delete")}
                pending={deletion.isPending}
                onConfirm={deletion.mutate}
                onClose={() => setIsConfirmingDeletion(false)}
            />
        </>
    );
}
