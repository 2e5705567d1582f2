import HowToPlayScreen from "./HowToPlayScreen.jsx";
import InviteFriendsScreen from "./InviteFriendsScreen.jsx";
import LeaderboardsScreen from "./LeaderboardsScreen.jsx";
import PlayerProfileScreen from "./PlayerProfileScreen.jsx";
import TitlesScreen from "./TitlesScreen.jsx";

export const ME_ROUTES = [
    { name: "Leaderboards", component: LeaderboardsScreen, path: "leaderboards" },
    { name: "PlayerProfile", component: PlayerProfileScreen, path: "player/:userId" },
    { name: "InviteFriends", component: InviteFriendsScreen, path: "invite/:code?" },
    { name: "Titles", component: TitlesScreen, path: "titles" },
    { name: "HowToPlay", component: HowToPlayScreen, path: "how-to-play" },
];
