let nextPaint = null;

/** Resolves once the next frame is on screen, for all callers in one task. Work that follows does not delay that frame. */
export function waitForPaint() {
    nextPaint ??= new Promise((resolve) =>
        requestAnimationFrame(() => {
            nextPaint = null;
            setTimeout(resolve);
        }),
    );
    return nextPaint;
}
