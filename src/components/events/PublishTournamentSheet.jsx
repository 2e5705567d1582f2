import { DIAMOND_PRICES } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import { translateError } from "../../locales/translateError.js";
import { formatNumber } from "../../utils/formatting.js";
import NoticeStrip from "../common/NoticeStrip.jsx";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";

/** Confirms the charge for `draft`, and is open while that is set. `publication` is the publishing action. */
export default function PublishTournamentSheet({ draft, publication, onConfirm, onClose }) {
    const { t } = useTranslation();
    if (!draft) {
        return null;
    }
    const amount = t("common.amounts.tokens", {
        count: draft.startTokens,
        amount: formatNumber(draft.startTokens),
    });
    return (
        <ConfirmSheet
            visible
            title={t("events.publish.title")}
            message={t("events.publish.message", { amount })}
            confirmLabel={t("events.publish.confirm", { price: DIAMOND_PRICES.tournament })}
            pending={publication.isPending}
            onConfirm={onConfirm}
            onClose={onClose}
        >
            {publication.error && <NoticeStrip tone="error" message={translateError(publication.error)} />}
        </ConfirmSheet>
    );
}
