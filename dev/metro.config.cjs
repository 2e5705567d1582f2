const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The app's source is in the repository root, outside this project root.
config.watchFolders = [path.resolve(__dirname, "..")];

// obscenity's ES module entry relies on Node's CommonJS interop, so the browser takes the CommonJS entry, as phones do.
config.resolver.resolveRequest = (context, moduleName, platform) =>
    context.resolveRequest(
        moduleName === "obscenity" ? { ...context, isESMImport: false } : context,
        moduleName,
        platform,
    );

module.exports = config;
