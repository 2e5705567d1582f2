import { StyleSheet } from "react-native";
import { spacing } from "../../theme/theme.js";
import SurfaceCard from "./SurfaceCard.jsx";

/** A card for rows that bring their own height, such as `MenuRow`. */
export default function MenuCard({ style, children }) {
    return <SurfaceCard style={[styles.card, style]}>{children}</SurfaceCard>;
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: spacing.xs },
});
