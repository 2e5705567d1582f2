import ChallengeDetailScreen from "./ChallengeDetailScreen.jsx";
import NewChallengeScreen from "./NewChallengeScreen.jsx";

export const BOARD_ROUTES = [
    {
        name: "NewChallenge",
        component: NewChallengeScreen,
        path: "challenges/new",
        options: { animation: "slide_from_bottom" },
    },
    { name: "ChallengeDetail", component: ChallengeDetailScreen, path: "challenge/:challengeId" },
];
