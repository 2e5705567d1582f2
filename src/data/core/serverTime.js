import { SECOND_MS } from "@spinward/domain";
import { useEffect, useState } from "react";

import { useForegroundListener } from "./foreground.js";
import { REQUEST_TIMEOUT_MS } from "./requestErrors.js";

// A smaller change is the delay of the response, and waits for the next tick.
const SIGNIFICANT_CORRECTION_MS = 5 * SECOND_MS;

const offsetListeners = new Set();
let clockOffsetMs = 0;

/** Returns the milliseconds by which the server's clock is ahead of the phone's. */
export function getClockOffset() {
    return clockOffsetMs;
}

export function setClockOffset(offsetMs) {
    const correctionMs = offsetMs - clockOffsetMs;
    clockOffsetMs = offsetMs;
    if (Math.abs(correctionMs) > SIGNIFICANT_CORRECTION_MS) {
        offsetListeners.forEach((listener) => listener());
    }
}

/** Corrects for the phone's clock with a response's `serverTime`. `requestTime` is on the phone's clock. */
export function recordServerTime(serverTime, requestTime) {
    const responseTime = Date.now();
    // A slower response may have waited while the app was suspended, which makes its time outdated.
    if (responseTime - requestTime <= REQUEST_TIMEOUT_MS) {
        setClockOffset(serverTime - responseTime);
    }
}

/** Returns the server's current time in epoch milliseconds. Use it instead of Date.now(). */
export function getServerTime() {
    return Date.now() + clockOffsetMs;
}

/** Returns the server's current time, updated every `intervalMs`, on a correction and on foregrounding. */
export function useServerTime(intervalMs) {
    const [serverTime, setServerTime] = useState(getServerTime);
    useForegroundListener(() => setServerTime(getServerTime()));
    useEffect(() => {
        const updateServerTime = () => setServerTime(getServerTime());
        const timer = setInterval(updateServerTime, intervalMs);
        offsetListeners.add(updateServerTime);
        return () => {
            clearInterval(timer);
            offsetListeners.delete(updateServerTime);
        };
    }, [intervalMs]);
    return serverTime;
}
