export * from "./accountToken.js";
export * from "./catalogue.js";
