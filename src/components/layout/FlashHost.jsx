import { StyleSheet, View } from "react-native";
import FlashMessage from "react-native-flash-message";
import FlashBanner from "./FlashBanner.jsx";

/** Displays `showFlashMessage` calls. Render it once, after `PaperProvider`, so that it lies above the sheets. */
export default function FlashHost() {
    return (
        <View style={styles.host}>
            <FlashMessage position="top" MessageComponent={FlashBanner} />
        </View>
    );
}

const styles = StyleSheet.create({
    host: { position: "absolute", inset: 0, pointerEvents: "none" },
});
