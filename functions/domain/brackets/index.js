export * from "./createMatchLookup.js";
export { deriveBracket } from "./deriveBracket.js";
export * from "./describeBracket.js";
export * from "./parsePlayerNames.js";
export * from "./resultChanges.js";
export * from "./schemas.js";
export * from "./seeding.js";
export { buildBracketStructure, getPaddedBracketSize } from "./structure.js";
