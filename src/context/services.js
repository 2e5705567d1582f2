import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** Returns the services that the entry point handed to the app. */
export function useServices() {
    return useContext(ServicesContext);
}
