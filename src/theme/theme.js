import { DarkTheme } from "@react-navigation/native";
import accents from "../../assets/themes/accents.json";
import material from "../../assets/themes/material.json";
import { applyOpacity } from "./colorMath.js";

const scheme = material.schemes.dark;
const { white } = accents.colors;

/** Material 3 roles, accent colours, and the translucent layers of the glass surfaces. */
export const colors = {
    ...scheme,
    ...accents.colors,
    card: applyOpacity(scheme.background, 0.6),
    flatCard: applyOpacity(scheme.surfaceContainerHigh, 0.7),
    cardBorder: applyOpacity(white, 0.14),
    control: applyOpacity(white, 0.06),
    controlBorder: applyOpacity(white, 0.22),
    track: applyOpacity(white, 0.12),
    hairline: applyOpacity(white, 0.08),
    backdrop: applyOpacity(scheme.scrim, 0.6),
    transparent: "transparent",
};

export const gradients = {
    ...accents.gradients,
    card: [applyOpacity(white, 0.09), applyOpacity(white, 0.03)],
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 16, gap: 12 };

export const radii = { badge: 8, tile: 12, field: 14, card: 20, sheet: 28, pill: 999 };

export const sizes = { touchTarget: 44, chip: 36, button: 52, field: 56, floatingAction: 60 };

/** Animation durations in milliseconds. */
export const durations = { short: 200, long: 700 };

export const fontFamilies = {
    heading: "SpaceGrotesk_700Bold",
    code: "SpaceMono_700Bold",
    icons: "SpinwardIcons",
};

/** The variants of `AppText`. Those without a `fontFamily` use the system font. */
export const typography = {
    score: { fontFamily: fontFamilies.heading, fontSize: 112, lineHeight: 120 },
    hero: { fontFamily: fontFamilies.heading, fontSize: 44, lineHeight: 54 },
    display: { fontFamily: fontFamilies.heading, fontSize: 32, lineHeight: 40 },
    headline: { fontFamily: fontFamilies.heading, fontSize: 24, lineHeight: 30 },
    title: { fontFamily: fontFamilies.heading, fontSize: 18, lineHeight: 24 },
    numeral: { fontFamily: fontFamilies.heading, fontSize: 15, lineHeight: 20 },
    codeLarge: { fontFamily: fontFamilies.code, fontSize: 26, lineHeight: 34 },
    code: { fontFamily: fontFamilies.code, fontSize: 13, lineHeight: 18 },
    button: { fontSize: 16, lineHeight: 21, fontWeight: "700" },
    body: { fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "700" },
    label: { fontSize: 14, lineHeight: 19, fontWeight: "700" },
    caption: { fontSize: 13, lineHeight: 18, color: colors.onSurfaceVariant },
    badge: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
};

export const finishVisuals = {
    spin: { color: colors.blue, icon: "rotate-right" },
    over: { color: colors.gold, icon: "arrow-top-right-thick" },
    burst: { color: colors.orange, icon: "flare" },
    extreme: { color: colors.purple, icon: "lightning-bolt" },
};

export const currencyVisuals = {
    coins: { color: colors.gold, icon: "star-circle" },
    diamonds: { color: colors.red, icon: "diamond-stone" },
    tokens: { color: colors.tertiary, icon: "hexagon-slice-6" },
};

export const titleVisuals = {
    rookie: { color: colors.grey, icon: "sprout" },
    fighter: { color: colors.bronze, icon: "sword" },
    veteran: { color: colors.gold, icon: "shield-star" },
    champion: { color: colors.cyan, icon: "trophy" },
    legend: { color: colors.purple, icon: "crown" },
};

/** Colours of ranks 1 to 3. */
export const medalColors = [colors.gold, colors.silver, colors.bronze];

/** Colours of notices and flash messages, by tone. */
export const toneVisuals = {
    info: {
        color: colors.onTertiaryContainer,
        backgroundColor: colors.tertiaryContainer,
        icon: "information-outline",
    },
    success: {
        color: colors.onPrimaryContainer,
        backgroundColor: colors.primaryContainer,
        icon: "check-circle-outline",
    },
    warning: {
        color: colors.onWarningContainer,
        backgroundColor: colors.warningContainer,
        icon: "alert-outline",
    },
    error: { color: colors.onErrorContainer, backgroundColor: colors.onError, icon: "alert-circle-outline" },
};

export const shadows = { floating: `0 6px 16px ${applyOpacity(scheme.shadow, 0.45)}` };

// Paper's Babel plugin has no path for `MD3DarkTheme`, so importing it would bundle every Paper component.
export const paperTheme = {
    dark: true,
    mode: "adaptive",
    colors: {
        ...scheme,
        surfaceDisabled: applyOpacity(scheme.onSurface, 0.12),
        onSurfaceDisabled: applyOpacity(scheme.onSurface, 0.38),
        backdrop: colors.backdrop,
        elevation: {
            level0: colors.transparent,
            level1: scheme.surfaceContainerLow,
            level2: scheme.surfaceContainer,
            level3: scheme.surfaceContainerHigh,
            level4: scheme.surfaceContainerHigh,
            level5: scheme.surfaceContainerHighest,
        },
    },
};

export const navigationTheme = {
    ...DarkTheme,
    colors: {
        primary: scheme.primary,
        background: scheme.background,
        card: scheme.surfaceContainerLowest,
        text: scheme.onSurface,
        border: scheme.outlineVariant,
        notification: scheme.error,
    },
};
