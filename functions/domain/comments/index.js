export * from "./comments.js";
