/** Runs in the page, so it cannot use anything else from this module. */
function insertScaledFontRules(fontScale) {
    // The DOM has no trace of the props that limit scaling, so they are read from the React tree.
    function getMaxFontScale(element) {
        const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
        for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
            const { allowFontScaling, adjustsFontSizeToFit, maxFontSizeMultiplier } =
                fiber.memoizedProps ?? {};
            if (allowFontScaling === false) {
                return 1;
            }
            if (adjustsFontSizeToFit) {
                const fittingScale = element.parentElement.clientWidth / (element.scrollWidth + 1);
                return Math.min(Math.max(fittingScale, 1), maxFontSizeMultiplier ?? Infinity);
            }
            if (maxFontSizeMultiplier) {
                return maxFontSizeMultiplier;
            }
        }
        return Infinity;
    }

    // react-native-web gives `dir` to every outermost Text and to every TextInput.
    const rules = [...document.querySelectorAll("body [dir], body [dir] span")].map((element, index) => {
        const scale = Math.min(fontScale, getMaxFontScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scaledLineHeight = lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${scale})`;
        return { element, index, fontSize: `calc(${fontSize} * ${scale})`, lineHeight: scaledLineHeight };
    });
    const styleElement = document.createElement("style");
    for (const { element, index, fontSize, lineHeight } of rules) {
        element.dataset.textIndex = index;
        styleElement.append(
            `[data-text-index="${index}"] { font-size: ${fontSize} !important; line-height: ${lineHeight} !important }`,
        );
    }
    return document.head.appendChild(styleElement);
}

/**
 * Multiplies the font size and line height of the mounted text by `fontScale`, up to each text's own limit,
 * as a phone's font setting does. Returns the function that restores them.
 */
export async function scaleText(page, fontScale) {
    const styleHandle = await page.evaluateHandle(insertScaledFontRules, fontScale);
    return () =>
        styleHandle.evaluate((styleElement) => {
            styleElement.remove();
            document
                .querySelectorAll("[data-text-index]")
                .forEach((element) => delete element.dataset.textIndex);
        });
}
