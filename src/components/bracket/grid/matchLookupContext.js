import { createContext } from "react";

/** Holds `(slot) => match` for the latest results, which can be one frame ahead of the grid's layout. */
export const MatchLookupContext = createContext(null);
