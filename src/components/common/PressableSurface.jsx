import { Pressable, StyleSheet } from "react-native";

/** The base of every control: a `Pressable` with a role, an accessible `label` and press feedback. */
export default function PressableSurface({
    label,
    role = "button",
    disabled = false,
    style,
    ...pressableProps
}) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [styles.released, style, pressed && styles.pressed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    // Changing a transform needs no layout, but adding one does.
    released: { transform: [{ scale: 1 }] },
    pressed: { opacity: 0.72, transform: [{ scale: 0.98 }] },
});
