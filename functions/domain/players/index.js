export * from "./coinClaim.js";
export * from "./leaderboards.js";
export * from "./schemas.js";
export * from "./statistics.js";
