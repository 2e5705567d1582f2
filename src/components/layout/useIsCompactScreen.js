import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 680;

/** True on a small phone, or when the font scale leaves as little room as a small phone has. */
export function useIsCompactScreen() {
    const { width, height, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_REGULAR_WIDTH || height / fontScale < MIN_REGULAR_HEIGHT;
}
