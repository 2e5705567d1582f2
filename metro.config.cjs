const { getDefaultConfig } = require("expo/metro-config");

const COMMONJS_PACKAGES = [
    // Its ES module entry relies on Node's CommonJS interop, which Metro lacks.
    "obscenity",
    // @hookform/resolvers requires it, so an import would bundle a second copy.
    "react-hook-form",
];

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, moduleName, platform) =>
    context.resolveRequest(
        COMMONJS_PACKAGES.includes(moduleName) ? { ...context, isESMImport: false } : context,
        moduleName,
        platform,
    );

// A module is evaluated at its first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
