import { SECOND_MS } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import ChallengeActions from "../../components/board/ChallengeActions.jsx";
import ChallengeMenu from "../../components/board/ChallengeMenu.jsx";
import ChallengeSummary from "../../components/board/ChallengeSummary.jsx";
import CommentComposer from "../../components/comments/CommentComposer.jsx";
import CommentThread from "../../components/comments/CommentThread.jsx";
import RemovedState from "../../components/common/RemovedState.jsx";
import QueryBoundary from "../../components/layout/QueryBoundary.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import BlockedContentState from "../../components/moderation/BlockedContentState.jsx";
import { useBlockedUserIds } from "../../data/blockedUsers.js";
import { useChallenge } from "../../data/challenges.js";
import { useServerTime } from "../../data/core/serverTime.js";

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

export default function ChallengeDetailScreen({ route }) {
    const { t } = useTranslation();
    const { challengeId } = route.params;
    const now = useServerTime(CLOCK_INTERVAL_MS);
    const challengeQuery = useChallenge(challengeId);
    const challenge = challengeQuery.data;
    const isAuthorBlocked = useBlockedUserIds().has(challenge?.authorId);
    const takesComments = Boolean(challenge) && !challenge.hidden && !isAuthorBlocked;

    function renderChallenge() {
        if (isAuthorBlocked) {
            return <BlockedContentState authorId={challenge.authorId} />;
        }
        const header = (
            <>
                <ChallengeSummary challenge={challenge} now={now} />
                <ChallengeActions challenge={challenge} now={now} />
            </>
        );
        return (
            <CommentThread
                key={challengeId}
                parentType="challenge"
                parentId={challengeId}
                header={header}
                onRefresh={challengeQuery.refetch}
            />
        );
    }

    return (
        <ScreenLayout
            title={t("board.detail.title")}
            updatedAt={challengeQuery.updatedAt}
            actions={challenge && <ChallengeMenu challenge={challenge} now={now} />}
            footer={takesComments && <CommentComposer parentType="challenge" parentId={challengeId} />}
        >
            <QueryBoundary
                query={challengeQuery}
                removed={<RemovedState message={t("errors.challenge-removed")} />}
            >
                {renderChallenge}
            </QueryBoundary>
        </ScreenLayout>
    );
}
