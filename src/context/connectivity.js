import { createContext, useContext } from "react";

export const ConnectivityContext = createContext(true);

/** Returns false when the phone has no network, or has one on which the server does not answer. */
export function useIsOnline() {
    return useContext(ConnectivityContext);
}
