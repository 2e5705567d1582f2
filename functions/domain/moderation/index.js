export * from "./abusiveWords.js";
export * from "./reports.js";
export * from "./writeLimits.js";
