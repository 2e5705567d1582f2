export * from "./schemas.js";
export * from "./signInRedirect.js";
