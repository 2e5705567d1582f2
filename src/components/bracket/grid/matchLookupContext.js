import { createContext } from "react";

/** A bracket's matches by slot, which can be one frame ahead of the grid's layout. */
export const LatestMatchesContext = createContext(null);
