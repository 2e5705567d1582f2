import { View } from "react-native";
import AppText from "./AppText.jsx";

/** A centred caption whose changes screen readers announce. Android supports a live region only on a view. */
export default function StatusText(textProps) {
    return (
        <View role="status" aria-live="polite" collapsable={false}>
            <AppText variant="caption" align="center" {...textProps} />
        </View>
    );
}
