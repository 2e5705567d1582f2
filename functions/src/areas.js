import { DATA_AREAS } from "./dataAreas.js";
import { deletionArea } from "./deletion/index.js";
import { pagesArea } from "./pages/index.js";

export const AREAS = [...DATA_AREAS, deletionArea, pagesArea];
