import BattleScreen from "../screens/battle/BattleScreen.jsx";
import BoardScreen from "../screens/board/BoardScreen.jsx";
import CommunityScreen from "../screens/community/CommunityScreen.jsx";
import EventsScreen from "../screens/events/EventsScreen.jsx";
import MeScreen from "../screens/me/MeScreen.jsx";

export const TABS = [
    { name: "Board", component: BoardScreen, path: "", icon: "bulletin-board" },
    { name: "Battle", component: BattleScreen, path: "battle", icon: "sword-cross" },
    { name: "Events", component: EventsScreen, path: "events", icon: "trophy-outline" },
    { name: "Community", component: CommunityScreen, path: "community", icon: "forum-outline" },
    { name: "Me", component: MeScreen, path: "me", icon: "account-outline" },
];
