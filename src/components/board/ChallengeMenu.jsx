import { useNavigation } from "@react-navigation/native";
import { isChallengeActive } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/session.js";
import { useCloseChallenge, useDeleteChallenge } from "../../data/challenges.js";
import RoundIconButton from "../common/RoundIconButton.jsx";
import { showErrorMessage, showFlashMessage } from "../layout/flashMessages.js";
import ActionSheet from "../modals/ActionSheet.jsx";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";
import SafetyMenuSheet from "../moderation/SafetyMenuSheet.jsx";

/** The header's menu: close and delete for the author, report and block for everyone else. */
export default function ChallengeMenu({ challenge, now }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { userId } = useSession();
    const [openSheet, setOpenSheet] = useState(null);
    const handleClose = () => setOpenSheet(null);
    const actionsByName = {
        close: useCloseChallenge({
            onSuccess() {
                handleClose();
                showFlashMessage({ message: t("board.close.done") });
            },
            onError: showErrorMessage,
        }),
        delete: useDeleteChallenge({
            onSuccess() {
                navigation.goBack();
                showFlashMessage({ message: t("board.delete.done") });
            },
            onError: showErrorMessage,
        }),
    };
    const isAuthor = challenge.authorId === userId;
    const action = actionsByName[openSheet];

    return (
        <>
            <RoundIconButton
                icon="dots-horizontal"
                label={t("common.moreActions")}
                onPress={() => setOpenSheet("menu")}
            />
            <SafetyMenuSheet
                visible={openSheet === "menu" && !isAuthor}
                targetType="challenge"
                targetId={challenge.id}
                authorId={challenge.authorId}
                onDismiss={handleClose}
            />
            <ActionSheet
                visible={openSheet === "menu" && isAuthor}
                actions={[
                    isChallengeActive(challenge, now) && {
                        icon: "lock-outline",
                        label: t("board.close.action"),
                        onPress: () => setOpenSheet("close"),
                    },
                    {
                        icon: "delete-outline",
                        label: t("board.delete.action"),
                        danger: true,
                        onPress: () => setOpenSheet("delete"),
                    },
                ]}
                onClose={handleClose}
            />
            {action && (
                <ConfirmSheet
                    visible
                    danger={openSheet === "delete"}
                    title={t(`board.${openSheet}.title`)}
                    message={t(`board.${openSheet}.message`)}
                    confirmLabel={t(`board.${openSheet}.action`)}
                    pending={action.isPending}
                    onConfirm={() => action.mutate({ challengeId: challenge.id })}
                    onClose={handleClose}
                />
            )}
        </>
    );
}
