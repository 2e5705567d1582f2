export * from "./entrants.js";
export * from "./schemas.js";
