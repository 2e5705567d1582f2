import { Pressable, StyleSheet } from "react-native";

// A phone holds the feedback of a quick tap by itself; a browser needs this delay to do the same.
const RELEASE_DELAY_MS = 80;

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
            delayPressOut={RELEASE_DELAY_MS}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.72, transform: [{ scale: 0.98 }] },
});
