export * from "./ending.js";
export * from "./limits.js";
export * from "./lobby.js";
export * from "./schemas.js";
export * from "./scoring.js";
export * from "./selectors.js";
export * from "./settlement.js";
