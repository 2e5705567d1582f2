import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useScoreQueue } from "../../context/scoreQueue.js";
import { useLeaveMatch } from "../../data/matches.js";
import { translateError } from "../../locales/translateError.js";
import { formatNumber } from "../../utils/formatting.js";
import MenuRow from "../common/MenuRow.jsx";
import NoticeStrip from "../common/NoticeStrip.jsx";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";
import { getMatchCurrency } from "./matchVisuals.js";

/** Says what leaving costs, and leaves. It can also hide the match, which needs no connection. */
export default function LeaveMatchSheet({ match, isHostOutOfContact, onClose }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const queue = useScoreQueue();
    const [isConcessionRequired, setIsConcessionRequired] = useState(false);
    const [error, setError] = useState(null);
    const leaveMatch = useLeaveMatch({
        // A concession stays on the screen, which then shows the result.
        onSuccess: ({ status }) => status === "abandoned" && navigation.popToTop(),
        onError(requestError) {
            setError(requestError);
            setIsConcessionRequired(isConcessionRequired || requestError.reason === "concession-required");
        },
    });
    const [isFlushing, setIsFlushing] = useState(false);
    const hasPoints = match.lastAppliedSeq > 0;
    const isConcession = hasPoints || isHostOutOfContact || isConcessionRequired;
    const stake = t(`common.amounts.${getMatchCurrency(match)}`, {
        count: match.hostStake,
        amount: formatNumber(match.hostStake),
    });

    // Queued points must reach the server first, or leaving would erase them.
    async function handleLeave() {
        setError(null);
        setIsFlushing(true);
        await queue.flush();
        setIsFlushing(false);
        if (queue.getSnapshot().operations.length > 0) {
            setError({ reason: "scores-unsent" });
        } else {
            leaveMatch.mutate({ matchId: match.id, acceptsConcession: isConcession });
        }
    }

    function getMessage() {
        if (!isConcession) {
            return t("battle.leave.freeMessage");
        }
        return t(hasPoints ? "battle.leave.concedeMessage" : "battle.leave.outOfContactMessage", { stake });
    }

    return (
        <ConfirmSheet
            visible
            danger
            title={t(isConcession ? "battle.leave.concedeTitle" : "battle.leave.freeTitle")}
            message={getMessage()}
            confirmLabel={t(isConcession ? "battle.leave.concede" : "battle.leave.leave")}
            cancelLabel={t("battle.leave.stay")}
            pending={isFlushing || leaveMatch.isPending}
            onConfirm={handleLeave}
            onClose={onClose}
        >
            {error && <NoticeStrip tone="error" message={translateError(error)} />}
            <MenuRow
                icon="arrow-collapse-down"
                label={t("battle.leave.hide")}
                description={t("battle.leave.hideDescription")}
                onPress={() => navigation.popTo("Tabs", { screen: "Battle" })}
            />
        </ConfirmSheet>
    );
}
