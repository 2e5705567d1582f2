import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useBlockedUserIds, useBlockUser, useUnblockUser } from "../../data/blockedUsers.js";
import { usePlayerName } from "../../data/profiles.js";
import MenuRow from "../common/MenuRow.jsx";
import { showErrorMessage, showFlashMessage } from "../layout/flashMessages.js";
import BottomSheet from "../modals/BottomSheet.jsx";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";
import ReportSheet from "./ReportSheet.jsx";

/** The content of an open `SafetyMenuSheet`: the menu, then the sheet of the chosen action. */
export default function SafetyMenuSteps({ authorId, onDismiss, ...target }) {
    const { t } = useTranslation();
    const name = usePlayerName(authorId);
    const isBlocked = useBlockedUserIds().has(authorId);
    const [step, setStep] = useState("menu");

    function buildActionOptions(messageKey) {
        return {
            onSuccess() {
                showFlashMessage({ message: t(messageKey, { name }) });
                onDismiss();
            },
            onError: showErrorMessage,
        };
    }
    const blockUser = useBlockUser(buildActionOptions("moderation.block.done"));
    const unblockUser = useUnblockUser(buildActionOptions("moderation.block.undone"));

    if (step === "report") {
        return <ReportSheet target={target} onClose={onDismiss} />;
    }
    if (step === "block") {
        return (
            <ConfirmSheet
                visible
                danger
                title={t("moderation.block.title", { name })}
                message={t("moderation.block.message")}
                confirmLabel={t("moderation.block.confirm")}
                pending={blockUser.isPending}
                onConfirm={() => blockUser.mutate(authorId)}
                onClose={onDismiss}
            />
        );
    }
    return (
        <BottomSheet visible label={t("common.moreActions")} onClose={onDismiss}>
            <View>
                <MenuRow
                    icon="flag-outline"
                    trailingIcon={null}
                    label={t(`moderation.report.titles.${target.targetType}`)}
                    onPress={() => setStep("report")}
                />
                {isBlocked ? (
                    <MenuRow
                        icon="account-check-outline"
                        trailingIcon={null}
                        label={t("moderation.block.unblockPlayer", { name })}
                        disabled={unblockUser.isPending}
                        onPress={() => unblockUser.mutate(authorId)}
                    />
                ) : (
                    <MenuRow
                        danger
                        icon="account-cancel-outline"
                        trailingIcon={null}
                        label={t("moderation.block.blockPlayer", { name })}
                        onPress={() => setStep("block")}
                    />
                )}
            </View>
        </BottomSheet>
    );
}
