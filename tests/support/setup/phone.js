import "./mainProject.js";
