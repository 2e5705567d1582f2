import { useTranslation } from "react-i18next";

import { useDeleteComment } from "../../data/comments.js";
import { showErrorMessage } from "../layout/flashMessages.js";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";

export default function DeleteCommentSheet({ comment, onClose }) {
    const { t } = useTranslation();
    const deleteComment = useDeleteComment({ onSuccess: onClose, onError: showErrorMessage });

    return (
        <ConfirmSheet
            visible
            danger
            title={t("board.comments.deleteTitle")}
            message={comment.text}
            confirmLabel={t("common.delete")}
            pending={deleteComment.isPending}
            onConfirm={() => deleteComment.mutate(comment)}
            onClose={onClose}
        />
    );
}
