import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteTournamentDraft } from "../../data/tournaments.js";
import RoundIconButton from "../common/RoundIconButton.jsx";
import { showErrorMessage } from "../layout/flashMessages.js";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";

export default function DeleteDraftButton({ tournamentId, onDeleted }) {
    const { t } = useTranslation();
    const [isConfirming, setIsConfirming] = useState(false);
    const deletion = useDeleteTournamentDraft({ onSuccess: onDeleted, onError: showErrorMessage });
    return (
        <>
            <RoundIconButton
                icon="trash-can-outline"
                label={t("events.deleteDraft.action")}
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmSheet
                danger
                visible={isConfirming}
                title={t("events.deleteDraft.title")}
                message={t("events.deleteDraft.message")}
                confirmLabel={t("common.delete")}
                pending={deletion.isPending}
                onConfirm={() => deletion.mutate({ tournamentId })}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
