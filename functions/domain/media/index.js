export * from "./images.js";
