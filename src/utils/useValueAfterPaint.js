import { useEffect, useState } from "react";

import { waitForPaint } from "./waitForPaint.js";

/**
 * Returns `value`, but each change only after the next frame. Unlike with `useDeferredValue`, the dependent
 * render cannot commit before that frame and delay it.
 */
export function useValueAfterPaint(value) {
    const [paintedValue, setPaintedValue] = useState(value);
    useEffect(() => {
        waitForPaint().then(() => setPaintedValue(value));
    }, [value]);
    return paintedValue;
}
