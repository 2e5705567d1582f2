import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme/theme.js";
import ErrorState from "../common/ErrorState.jsx";
import SkeletonGroup from "../common/SkeletonGroup.jsx";
import PagedListFooter from "./PagedListFooter.jsx";
import { useRefreshControl } from "./useRefreshControl.jsx";

// By default FlashList keeps its scroll anchor, which would hide a new first row above the viewport.
const SCROLL_ANCHORING = { disabled: true };

function getRowId(row) {
    return row.id;
}

/**
 * A list over a paged `query`, with its loading, empty, error and offline states, pull to refresh and paging.
 * Place it directly in a `ScreenLayout` without `scroll`. `header`, `empty` and `skeleton` are elements; `gap`
 * separates rows; `hasFloatingAction` keeps the last row clear of that button. Other props go to `FlashList`.
 */
export default function PagedList({
    query,
    renderItem,
    keyExtractor = getRowId,
    header,
    empty,
    skeleton = <SkeletonGroup />,
    gap = spacing.gap,
    hasFloatingAction = false,
    ...listProps
}) {
    const refreshControl = useRefreshControl(query.refetch);
    const hasRows = query.rows.length > 0;

    function handleEndReached() {
        if (query.hasNextPage && !query.isFetchingNextPage && !query.error) {
            query.fetchNextPage();
        }
    }

    function renderPlaceholder() {
        if (query.isPending) {
            return skeleton;
        }
        const state = query.error ? (
            <ErrorState error={query.error} onRetry={query.refetch} compact={Boolean(header)} />
        ) : (
            empty
        );
        return <View style={styles.placeholder}>{state}</View>;
    }

    return (
        <View style={styles.list}>
            <FlashList
                data={query.rows}
                keyExtractor={keyExtractor}
                renderItem={(rowInfo) => (
                    <View style={rowInfo.index > 0 && { paddingTop: gap }}>{renderItem(rowInfo)}</View>
                )}
                ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
                ListEmptyComponent={hasRows ? null : <>{renderPlaceholder()}</>}
                ListFooterComponent={hasRows ? <PagedListFooter query={query} /> : null}
                onEndReached={handleEndReached}
                onEndReachedThreshold={0.5}
                refreshControl={refreshControl}
                maintainVisibleContentPosition={SCROLL_ANCHORING}
                keyboardShouldPersistTaps="handled"
                tabIndex={0}
                contentContainerStyle={
                    hasFloatingAction && hasRows ? styles.contentAboveAction : styles.content
                }
                {...listProps}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1, marginHorizontal: -spacing.screen },
    content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
    contentAboveAction: {
        paddingHorizontal: spacing.screen,
        paddingBottom: sizes.floatingAction + spacing.xxl,
    },
    header: { gap: spacing.gap, paddingBottom: spacing.gap },
    placeholder: { flexGrow: 1 },
});
