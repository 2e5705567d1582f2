import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../theme/theme.js";

/** The opaque box of a form field, whose border shows focus and errors. */
export default function FieldFrame({ focused = false, invalid = false, children }) {
    return (
        <View style={[styles.frame, focused && styles.focused, invalid && styles.invalid]}>{children}</View>
    );
}

const styles = StyleSheet.create({
    frame: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: sizes.field,
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.controlBorder,
        backgroundColor: colors.background,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
});
