import BracketScreen from "./BracketScreen.jsx";
import BracketSetupScreen from "./BracketSetupScreen.jsx";

export const BRACKET_ROUTES = [
    {
        name: "BracketSetup",
        component: BracketSetupScreen,
        path: "bracket-setup",
        options: { animation: "slide_from_bottom" },
    },
];

/** Screens that also open without an account. */
export const PUBLIC_BRACKET_ROUTES = [
    {
        name: "Bracket",
        component: BracketScreen,
        path: "bracket/:shareSlug",
        // On iOS a swipe from anywhere would go back instead of panning the grid.
        options: { fullScreenGestureEnabled: false },
    },
];
