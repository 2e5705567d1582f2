import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../theme/theme.js";

/** One row's slice of a glass card, so that the rows of a `PagedList` with `gap={0}` look like one card. */
export default function CardSegment({ isFirst, isLast, style, children }) {
    return (
        <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    segment: {
        paddingHorizontal: spacing.lg,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.flatCard,
    },
    first: {
        paddingTop: spacing.xs,
        borderTopWidth: 1,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
    },
    last: {
        paddingBottom: spacing.xs,
        borderBottomWidth: 1,
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
    },
});
