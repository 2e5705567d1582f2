import { FINISH_POINTS, getOpponentId, getPlayerPoints } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import { usePlayerName } from "../../data/profiles.js";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";

/** Confirms the finish that reaches the target, because a finished match cannot be undone. */
export default function DecidingFinishSheet({ match, finish, onConfirm, onClose }) {
    const { t } = useTranslation();
    const { scorerSideUserId, type } = finish;
    const name = usePlayerName(scorerSideUserId);
    return (
        <ConfirmSheet
            visible
            title={t("battle.deciding.title", {
                winnerPoints: getPlayerPoints(match, scorerSideUserId) + FINISH_POINTS[type],
                loserPoints: getPlayerPoints(match, getOpponentId(match, scorerSideUserId)),
            })}
            message={t("battle.deciding.message", { name, finish: t(`battle.finishes.${type}`) })}
            confirmLabel={t("battle.deciding.confirm")}
            cancelLabel={t("battle.deciding.cancel")}
            onConfirm={onConfirm}
            onClose={onClose}
        />
    );
}
