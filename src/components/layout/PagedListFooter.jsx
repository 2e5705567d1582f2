import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { translateError } from "../../locales/translateError.js";
import { spacing } from "../../theme/theme.js";
import LoadingTop from "../common/LoadingTop.jsx";
import NoticeStrip from "../common/NoticeStrip.jsx";

/** Below the rows of a paged query: the next page's indicator, or the failed read with Retry. */
export default function PagedListFooter({ query }) {
    const { t } = useTranslation();
    if (query.isFetchingNextPage) {
        return <LoadingTop size={32} style={styles.footer} />;
    }
    // The offline strip already explains why a complete list is not refreshed.
    if (!query.error || (query.error.reason === "offline" && !query.hasNextPage)) {
        return null;
    }
    const retry = query.hasNextPage ? query.fetchNextPage : query.refetch;
    return (
        <NoticeStrip
            message={translateError(query.error)}
            actionLabel={t("common.retry")}
            onAction={() => retry()}
            style={styles.footer}
        />
    );
}

const styles = StyleSheet.create({
    footer: { marginTop: spacing.gap },
});
