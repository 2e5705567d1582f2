import { callFunction } from "./core/callFunction.js";
import { useServerQuery } from "./core/serverQueries.js";
import { getClockOffset, setClockOffset } from "./core/serverTime.js";

const CLOCK_OFFSET_QUERY_KEY = ["clockOffset"];

/** Measures and persists the clock offset at launch and on each return to the foreground. */
export function useServerClockSync() {
    useServerQuery({
        queryKey: CLOCK_OFFSET_QUERY_KEY,
        read: (firebase) => callFunction(firebase, "getServerTime").then(getClockOffset),
        // Staleness is measured on the phone's clock, which the user may have changed meanwhile.
        refetchOnWindowFocus: "always",
        persist: true,
    });
}

/** Applies the offset in a restored cache, so that a launch without a connection also has the server's time. */
export function restoreClockOffset(queryClient) {
    setClockOffset(queryClient.getQueryData(CLOCK_OFFSET_QUERY_KEY) ?? getClockOffset());
}
