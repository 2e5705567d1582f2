import BlockedPlayersScreen from "./BlockedPlayersScreen.jsx";
import ModerationQueueScreen from "./ModerationQueueScreen.jsx";

export const MODERATION_ROUTES = [
    { name: "BlockedPlayers", component: BlockedPlayersScreen, path: "blocked-players" },
    { name: "ModerationQueue", component: ModerationQueueScreen, path: "moderation" },
];
