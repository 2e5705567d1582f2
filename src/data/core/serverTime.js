import { useEffect, useState } from "react";

let clockOffsetMs = 0;

/** Corrects for the phone's clock with the `serverTime` of a response that has just arrived. */
export function recordServerTime(serverTime) {
    clockOffsetMs = serverTime - Date.now();
}

/** Returns the server's current time in epoch milliseconds. Use it instead of Date.now(). */
export function getServerTime() {
    return Date.now() + clockOffsetMs;
}

/** Returns the server's current time, and renders again every `intervalMs`. */
export function useServerTime(intervalMs) {
    const [serverTime, setServerTime] = useState(getServerTime);
    useEffect(() => {
        const timer = setInterval(() => setServerTime(getServerTime()), intervalMs);
        return () => clearInterval(timer);
    }, [intervalMs]);
    return serverTime;
}
