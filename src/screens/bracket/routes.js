import BracketScreen from "./BracketScreen.jsx";

export const BRACKET_ROUTES = [];

/** Screens that also open without an account. */
export const PUBLIC_BRACKET_ROUTES = [
    { name: "Bracket", component: BracketScreen, path: "bracket/:shareSlug" },
];
