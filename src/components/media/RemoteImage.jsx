import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { colors, durations } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";

/**
 * A cached image that fills a frame sized by `style`, with an icon in its place when it cannot be loaded.
 * It is decorative unless `label` is given. Other props go to expo-image.
 */
export default function RemoteImage({ url, label = "", style, ...imageProps }) {
    // A recycled list row gets a new URL, so the failure is stored per URL.
    const [failedUrl, setFailedUrl] = useState(null);
    return (
        <View style={[styles.frame, style]}>
            {failedUrl === url && <AppIcon name="image-off-outline" size={28} color={colors.outline} />}
            <Image
                source={{ uri: url }}
                recyclingKey={url}
                accessibilityLabel={label}
                accessible={label !== ""}
                transition={durations.short}
                onError={() => setFailedUrl(url)}
                style={StyleSheet.absoluteFill}
                {...imageProps}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: colors.surfaceContainerLowest,
        overflow: "hidden",
    },
});
