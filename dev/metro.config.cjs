const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const productionConfig = require("../metro.config.cjs");

const config = getDefaultConfig(__dirname);

// The app's source is in the repository root, outside this project root.
config.watchFolders = [path.resolve(__dirname, "..")];
config.resolver.resolveRequest = productionConfig.resolver.resolveRequest;
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

module.exports = config;
