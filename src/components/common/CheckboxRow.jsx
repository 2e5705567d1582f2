import { StyleSheet, View } from "react-native";
import { colors, sizes, spacing } from "../../theme/theme.js";
import AppIcon from "./AppIcon.jsx";
import AppText from "./AppText.jsx";
import FieldError from "./FieldError.jsx";
import PressableSurface from "./PressableSurface.jsx";

/** A checkbox with its label. `onChange` receives the new boolean; `error` is translated text. */
export default function CheckboxRow({ label, checked, onChange, error, disabled = false, style }) {
    return (
        <View style={style}>
            <PressableSurface
                role="checkbox"
                aria-checked={checked}
                label={label}
                disabled={disabled}
                onPress={() => onChange(!checked)}
                style={styles.row}
            >
                <AppIcon
                    name={checked ? "checkbox-marked" : "checkbox-blank-outline"}
                    size={24}
                    color={checked ? colors.primary : colors.onSurfaceVariant}
                />
                <AppText style={styles.label}>{label}</AppText>
            </PressableSurface>
            <FieldError message={error} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: sizes.touchTarget },
    label: { flex: 1 },
});
