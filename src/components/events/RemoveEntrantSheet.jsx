import { useTranslation } from "react-i18next";

import { usePlayerName } from "../../data/profiles.js";
import { useRemoveEntrant } from "../../data/tournaments.js";
import { showErrorMessage, showFlashMessage } from "../layout/flashMessages.js";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";

/** Open while `entrantId` is set. */
export default function RemoveEntrantSheet({ tournamentId, entrantId, onClose }) {
    const { t } = useTranslation();
    const name = usePlayerName(entrantId);
    const removal = useRemoveEntrant({
        onSuccess() {
            showFlashMessage({ message: t("events.remove.done", { name }) });
            onClose();
        },
        onError: showErrorMessage,
    });
    return (
        <ConfirmSheet
            danger
            visible={entrantId !== null}
            title={t("events.remove.title", { name })}
            message={t("events.remove.message")}
            confirmLabel={t("events.remove.confirm")}
            pending={removal.isPending}
            onConfirm={() => removal.mutate({ tournamentId, entrantId })}
            onClose={onClose}
        />
    );
}
