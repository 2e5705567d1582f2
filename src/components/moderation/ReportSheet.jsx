import { REPORT_REASONS } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSubmitReport } from "../../data/moderation.js";
import ChipRow from "../common/ChipRow.jsx";
import FilterChip from "../common/FilterChip.jsx";
import { showErrorMessage, showFlashMessage } from "../layout/flashMessages.js";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";

/** Asks for a reason and reports `target`, which is `{ targetType, targetId, parentType?, parentId? }`. */
export default function ReportSheet({ target, onClose }) {
    const { t } = useTranslation();
    const [reason, setReason] = useState(null);
    const submitReport = useSubmitReport({
        onSuccess() {
            showFlashMessage({ message: t("moderation.report.sent") });
            onClose();
        },
        onError: showErrorMessage,
    });

    return (
        <ConfirmSheet
            visible
            title={t(`moderation.report.titles.${target.targetType}`)}
            message={t("moderation.report.message")}
            confirmLabel={t("moderation.report.send")}
            confirmDisabled={reason === null}
            pending={submitReport.isPending}
            onConfirm={() => submitReport.mutate({ ...target, reason })}
            onClose={onClose}
        >
            <ChipRow wrap>
                {REPORT_REASONS.map((option) => (
                    <FilterChip
                        key={option}
                        label={t(`moderation.reasons.${option}`)}
                        selected={option === reason}
                        onPress={() => setReason(option)}
                    />
                ))}
            </ChipRow>
        </ConfirmSheet>
    );
}
