import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { colors } from "../../theme/theme.js";

/** A decorative Material Community icon. The control or text beside it carries the accessible name. */
export default function AppIcon({ name, size = 20, color = colors.onSurface, style }) {
    return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
