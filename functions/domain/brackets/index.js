export { deriveBracket } from "./deriveBracket.js";
export * from "./describeBracket.js";
export * from "./parsePlayerNames.js";
export * from "./resultChanges.js";
export * from "./schemas.js";
export * from "./seeding.js";
export { getPaddedBracketSize } from "./structure.js";
