import JoinTournamentScreen from "./JoinTournamentScreen.jsx";
import TournamentDetailScreen from "./TournamentDetailScreen.jsx";
import TournamentEditorScreen from "./TournamentEditorScreen.jsx";

export const EVENTS_ROUTES = [
    { name: "TournamentDetail", component: TournamentDetailScreen, path: "events/:tournamentId" },
    {
        name: "TournamentEditor",
        component: TournamentEditorScreen,
        path: "tournament-editor/:tournamentId?",
        options: { animation: "slide_from_bottom" },
    },
    { name: "JoinTournament", component: JoinTournamentScreen, path: "tournament/:code?" },
];
