import { useTranslation } from "react-i18next";

import { useBracket } from "../../data/brackets/brackets.js";
import { useBracketResults } from "../../data/brackets/results.js";
import ErrorState from "../common/ErrorState.jsx";
import RemovedState from "../common/RemovedState.jsx";
import SkeletonBlock from "../common/SkeletonBlock.jsx";
import SkeletonGroup from "../common/SkeletonGroup.jsx";
import ScreenLayout from "../layout/ScreenLayout.jsx";
import { radii } from "../../theme/theme.js";
import { CARD_BODY_HEIGHT, CARD_WIDTH } from "./grid/gridLayout.js";

/**
 * Listens to a bracket and its log, and renders `children({ bracket, results, isDisconnected, updatedAt })`, or
 * else a screen with the loading, error or removed state.
 */
export default function BracketLoader({ shareSlug, children }) {
    const { t } = useTranslation();
    const bracketQuery = useBracket(shareSlug);
    const resultsQuery = useBracketResults(shareSlug);
    const error = bracketQuery.error ?? resultsQuery.error;

    if (bracketQuery.data && resultsQuery.data) {
        return children({
            bracket: bracketQuery.data,
            results: resultsQuery.data,
            isDisconnected: error !== null,
            updatedAt: resultsQuery.updatedAt,
        });
    }

    function renderPlaceholder() {
        if (bracketQuery.data === null) {
            return <RemovedState title={t("bracket.removedTitle")} message={t("bracket.removedMessage")} />;
        }
        if (error) {
            return (
                <ErrorState
                    error={error}
                    onRetry={() => Promise.all([bracketQuery.refetch(), resultsQuery.refetch()])}
                />
            );
        }
        return (
            <SkeletonGroup count={4}>
                <SkeletonBlock width={CARD_WIDTH} height={CARD_BODY_HEIGHT} radius={radii.tile} />
            </SkeletonGroup>
        );
    }

    return <ScreenLayout title={t("bracket.title")}>{renderPlaceholder()}</ScreenLayout>;
}
