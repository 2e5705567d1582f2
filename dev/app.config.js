import appConfig from "../app.config.js";

const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor } = appConfig;

// Expo Go and the browser use none of the native build settings.
export default {
    name,
    slug,
    version,
    scheme,
    orientation,
    userInterfaceStyle,
    backgroundColor,
    platforms: ["ios", "android", "web"],
};
