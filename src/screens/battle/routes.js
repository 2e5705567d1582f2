import JoinMatchScreen from "./JoinMatchScreen.jsx";
import MatchDetailScreen from "./MatchDetailScreen.jsx";
import MatchHistoryScreen from "./MatchHistoryScreen.jsx";
import MatchScreen from "./MatchScreen.jsx";

export const BATTLE_ROUTES = [
    // Leaving a match has consequences, so a swipe must not do it.
    { name: "Match", component: MatchScreen, path: "match/:matchId", options: { gestureEnabled: false } },
    {
        name: "JoinMatch",
        component: JoinMatchScreen,
        path: { path: "join-battle/:code?", alias: ["battle/:code"] },
    },
    { name: "MatchHistory", component: MatchHistoryScreen, path: "history" },
    { name: "MatchDetail", component: MatchDetailScreen, path: "history/:matchId" },
];
