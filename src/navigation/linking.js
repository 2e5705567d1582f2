import { createURL } from "expo-linking";
import { Linking } from "react-native";

import { ROUTES_BY_STATUS } from "./routes.js";
import { TABS } from "./tabs.js";

function getPathsByName(routes) {
    return Object.fromEntries(
        routes.filter((route) => "path" in route).map((route) => [route.name, route.path]),
    );
}

/** Maps the app's scheme and its public web address to screens. A linked screen opens above the tabs. */
export function createLinking(publicPagesUrl) {
    return {
        prefixes: [createURL("/"), publicPagesUrl],
        // The default gives up after 150 ms, which a busy cold start can exceed.
        getInitialURL: () => Linking.getInitialURL(),
        config: {
            initialRouteName: "Tabs",
            screens: {
                ...getPathsByName(Object.values(ROUTES_BY_STATUS).flat()),
                Tabs: { screens: getPathsByName(TABS) },
            },
        },
    };
}
