import { StyleSheet } from "react-native";

import { spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";

export default function EventsActionTile({ icon, color, title, caption, onPress }) {
    return (
        <SurfaceCard tint={color} label={`${title}, ${caption}`} onPress={onPress} style={styles.tile}>
            <AppIcon name={icon} size={26} color={color} />
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption">{caption}</AppText>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, gap: spacing.xs, padding: spacing.md },
});
