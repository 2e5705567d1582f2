import { PROFILE_SETUP_ROUTES, SIGN_IN_ROUTES } from "../screens/auth/routes.js";
import { BATTLE_ROUTES } from "../screens/battle/routes.js";
import { BOARD_ROUTES } from "../screens/board/routes.js";
import { BRACKET_ROUTES, PUBLIC_BRACKET_ROUTES } from "../screens/bracket/routes.js";
import { COMMUNITY_ROUTES } from "../screens/community/routes.js";
import { EVENTS_ROUTES } from "../screens/events/routes.js";
import { ME_ROUTES } from "../screens/me/routes.js";
import { MODERATION_ROUTES } from "../screens/moderation/routes.js";
import { NOTIFICATIONS_ROUTES } from "../screens/notifications/routes.js";
import { SETTINGS_ROUTES } from "../screens/settings/routes.js";
import { SHOP_ROUTES } from "../screens/shop/routes.js";
import ConnectingScreen from "./ConnectingScreen.jsx";
import TabNavigator from "./TabNavigator.jsx";

/** The stack's screens for each session status. The first one is that status's home screen. */
export const ROUTES_BY_STATUS = {
    signedOut: [...SIGN_IN_ROUTES, ...PUBLIC_BRACKET_ROUTES],
    connecting: [
        { name: "Connecting", component: ConnectingScreen, path: "connecting" },
        ...PUBLIC_BRACKET_ROUTES,
    ],
    needsProfile: [...PROFILE_SETUP_ROUTES, ...PUBLIC_BRACKET_ROUTES],
    ready: [
        { name: "Tabs", component: TabNavigator },
        ...BOARD_ROUTES,
        ...BATTLE_ROUTES,
        ...EVENTS_ROUTES,
        ...BRACKET_ROUTES,
        ...PUBLIC_BRACKET_ROUTES,
        ...COMMUNITY_ROUTES,
        ...ME_ROUTES,
        ...SHOP_ROUTES,
        ...NOTIFICATIONS_ROUTES,
        ...SETTINGS_ROUTES,
        ...MODERATION_ROUTES,
    ],
};
