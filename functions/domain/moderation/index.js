export * from "./abusiveWords.js";
