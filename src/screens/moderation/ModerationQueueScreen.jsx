import { HIDEABLE_TARGET_TYPES, MINUTE_MS } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "../../components/common/EmptyState.jsx";
import UnderlineTabs from "../../components/common/UnderlineTabs.jsx";
import { showErrorMessage, showFlashMessage } from "../../components/layout/flashMessages.js";
import PagedList from "../../components/layout/PagedList.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import ConfirmSheet from "../../components/modals/ConfirmSheet.jsx";
import PlayerActionRow from "../../components/moderation/PlayerActionRow.jsx";
import ReportCard from "../../components/moderation/ReportCard.jsx";
import { useServerTime } from "../../data/core/serverTime.js";
import { useLiftSuspension, useModerationQueue, useResolveReport } from "../../data/moderation.js";
import { usePlayerName } from "../../data/profiles.js";
import { formatRelativeTime } from "../../utils/formatting.js";

const VIEWS = ["open", "hidden", "suspended"];

/** Returns the key of the question that a decision needs, or null for one that is easily reversed. */
function getConfirmationKey({ report, action }) {
    if (action === "suspend") {
        return "moderation.confirm.suspend";
    }
    return action === "hide" && !HIDEABLE_TARGET_TYPES.includes(report.targetType)
        ? "moderation.confirm.redact"
        : null;
}

export default function ModerationQueueScreen() {
    const { t } = useTranslation();
    const now = useServerTime(MINUTE_MS);
    const [view, setView] = useState("open");
    const [unconfirmedDecision, setUnconfirmedDecision] = useState(null);
    const authorName = usePlayerName(unconfirmedDecision?.report.authorId);
    const confirmationKey = unconfirmedDecision && getConfirmationKey(unconfirmedDecision);
    const queue = useModerationQueue(view);
    const resolveReport = useResolveReport({
        onSuccess(_result, { action }) {
            setUnconfirmedDecision(null);
            showFlashMessage({ message: t(`moderation.decided.${action}`) });
        },
        onError: showErrorMessage,
    });
    const liftSuspension = useLiftSuspension({
        onSuccess: () => showFlashMessage({ message: t("moderation.decided.lift") }),
        onError: showErrorMessage,
    });

    function sendDecision({ report, action }) {
        resolveReport.mutate({ reportId: report.id, action });
    }

    function handleDecide(decision) {
        if (getConfirmationKey(decision)) {
            setUnconfirmedDecision(decision);
        } else {
            sendDecision(decision);
        }
    }

    function renderReport({ item: report }) {
        const isPending = resolveReport.isPending && resolveReport.variables.reportId === report.id;
        return (
            <ReportCard
                report={report}
                now={now}
                pendingAction={isPending ? resolveReport.variables.action : null}
                onDecide={(action) => handleDecide({ report, action })}
            />
        );
    }

    function renderSuspension({ item: { id: userId, time } }) {
        return (
            <PlayerActionRow
                userId={userId}
                caption={formatRelativeTime(time, now)}
                actionLabel={t("moderation.actions.lift")}
                actionLabelKey="moderation.actions.liftPlayer"
                pending={liftSuspension.isPending && liftSuspension.variables.userId === userId}
                onAction={() => liftSuspension.mutate({ userId })}
            />
        );
    }

    return (
        <ScreenLayout
            title={t("moderation.queue.title")}
            updatedAt={queue.updatedAt}
            toolbar={
                <UnderlineTabs
                    tabs={VIEWS.map((value) => ({ value, label: t(`moderation.queue.views.${value}`) }))}
                    value={view}
                    onChange={setView}
                />
            }
        >
            <PagedList
                key={view}
                query={queue}
                renderItem={view === "suspended" ? renderSuspension : renderReport}
                empty={
                    <EmptyState
                        icon="shield-check-outline"
                        title={t("moderation.queue.emptyTitle")}
                        message={t(`moderation.queue.empty.${view}`)}
                    />
                }
            />
            {confirmationKey && (
                <ConfirmSheet
                    visible
                    danger
                    title={t(`${confirmationKey}.title`, { name: authorName })}
                    message={t(`${confirmationKey}.message`)}
                    confirmLabel={t(`${confirmationKey}.action`)}
                    pending={resolveReport.isPending}
                    onConfirm={() => sendDecision(unconfirmedDecision)}
                    onClose={() => setUnconfirmedDecision(null)}
                />
            )}
        </ScreenLayout>
    );
}
