const CHANNEL_OFFSETS = [1, 3, 5];

function parseChannels(hexColor) {
    return CHANNEL_OFFSETS.map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Returns `hexColor` (#RRGGBB) as an rgba() string with `opacity` from 0 to 1. */
export function applyOpacity(hexColor, opacity) {
    return `rgba(${parseChannels(hexColor).join(", ")}, ${opacity})`;
}

/** Interpolates between two #RRGGBB colours; `fraction` 0 gives `startColor` and 1 gives `endColor`. */
export function mixColors(startColor, endColor, fraction) {
    const endChannels = parseChannels(endColor);
    const channels = parseChannels(startColor).map((channel, index) =>
        Math.round(channel + (endChannels[index] - channel) * fraction),
    );
    return `rgb(${channels.join(", ")})`;
}
