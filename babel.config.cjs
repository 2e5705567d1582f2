module.exports = {
    presets: ["babel-preset-expo"],
    env: {
        production: {
            // Rewrites Paper's barrel imports, so the bundle holds only the components in use.
            plugins: ["react-native-paper/babel"],
        },
    },
};
