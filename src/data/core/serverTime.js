import { SECOND_MS } from "@spinward/domain";
import { useEffect, useState } from "react";

// A smaller change is the delay of the response, and waits for the next tick.
const SIGNIFICANT_CORRECTION_MS = 5 * SECOND_MS;

const offsetListeners = new Set();
let clockOffsetMs = 0;

/** Corrects for the phone's clock with the `serverTime` of a response that has just arrived. */
export function recordServerTime(serverTime) {
    const previousOffsetMs = clockOffsetMs;
    clockOffsetMs = serverTime - Date.now();
    if (Math.abs(clockOffsetMs - previousOffsetMs) > SIGNIFICANT_CORRECTION_MS) {
        offsetListeners.forEach((listener) => listener());
    }
}

/** Returns the server's current time in epoch milliseconds. Use it instead of Date.now(). */
export function getServerTime() {
    return Date.now() + clockOffsetMs;
}

/** Returns the server's current time, and renders again every `intervalMs` and after a correction. */
export function useServerTime(intervalMs) {
    const [serverTime, setServerTime] = useState(getServerTime);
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
