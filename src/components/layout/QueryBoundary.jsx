import ErrorState from "../common/ErrorState.jsx";
import RemovedState from "../common/RemovedState.jsx";
import SkeletonGroup from "../common/SkeletonGroup.jsx";

/**
 * Renders `children(data)` once `query` has data, and otherwise its loading, error, offline or removed state.
 * `skeleton` and `removed` are elements; `compact` is for a section of a screen.
 */
export default function QueryBoundary({
    query,
    skeleton = <SkeletonGroup count={2} />,
    removed = <RemovedState />,
    compact = false,
    children,
}) {
    if (query.data === null) {
        return removed;
    }
    if (query.data !== undefined) {
        return children(query.data);
    }
    return query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} compact={compact} />
    ) : (
        skeleton
    );
}
