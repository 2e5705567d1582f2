// Jest caches transforms per project, so the iOS and Android projects would each compile the same
// 1,500 package files. This transformer keeps one result for each file that does not name the platform.
const { createHash, randomUUID } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");
const babelJest = require("babel-jest");
const { version: presetVersion } = require("babel-preset-expo/package.json");

const PLATFORM_REFERENCE_PATTERN = /EXPO_OS|Platform\./;
const TRANSFORMER_SOURCE = fs.readFileSync(__filename, "utf8");

function getCachePath(sourceText, sourcePath, { rootDir, cacheDirectory }, platform) {
    const keyParts = [
        TRANSFORMER_SOURCE,
        presetVersion,
        path.relative(rootDir, sourcePath),
        sourceText,
        PLATFORM_REFERENCE_PATTERN.test(sourceText) && platform,
    ];
    return path.join(
        cacheDirectory,
        "packages",
        createHash("sha1").update(keyParts.join("\0")).digest("hex"),
    );
}

/** Another worker may read the file at any time, so it appears whole or not at all. */
function writeFileAtomically(filePath, content) {
    const temporaryPath = `${filePath}.${randomUUID()}`;
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(temporaryPath, content);
    fs.renameSync(temporaryPath, filePath);
}

exports.createTransformer = ({ platform }) => {
    const transformer = babelJest.createTransformer({
        configFile: false,
        // Worklets are mocked, so their plugin would only cost time.
        presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
        caller: { name: "metro", bundler: "jest", platform },
    });
    const isPackageFile = (sourcePath) => sourcePath.includes(`${path.sep}node_modules${path.sep}`);

    return {
        canInstrument: true,
        getCacheKey: (sourceText, sourcePath, options) =>
            isPackageFile(sourcePath)
                ? path.basename(getCachePath(sourceText, sourcePath, options.config, platform))
                : transformer.getCacheKey(sourceText, sourcePath, options),
        process(sourceText, sourcePath, options) {
            if (!isPackageFile(sourcePath)) {
                return transformer.process(sourceText, sourcePath, options);
            }
            const cachePath = getCachePath(sourceText, sourcePath, options.config, platform);
            if (!fs.existsSync(cachePath)) {
                const { code } = transformer.process(sourceText, sourcePath, options);
                writeFileAtomically(cachePath, code.replace(/\n\/\/# sourceMappingURL=data:.*$/, ""));
            }
            return { code: fs.readFileSync(cachePath, "utf8") };
        },
    };
};
