import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { colors, radii, spacing } from "../../theme/theme.js";

/** A QR code of `value`, named `label`, on a light panel that provides the quiet zone. */
export default function QrCodePanel({ value, label, size = 200, style }) {
    return (
        <View accessible role="img" aria-label={label} style={[styles.panel, style]}>
            <QRCode
                value={value}
                size={size}
                color={colors.background}
                backgroundColor={colors.qrBackground}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        alignSelf: "center",
        padding: spacing.lg + spacing.xs,
        borderRadius: radii.card,
        backgroundColor: colors.qrBackground,
    },
});
