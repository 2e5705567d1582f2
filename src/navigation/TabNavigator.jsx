import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import ActiveMatchResumer from "../components/battle/ActiveMatchResumer.jsx";
import TabBar from "../components/layout/TabBar.jsx";
import PushRegistration from "../components/notifications/PushRegistration.jsx";
import PendingPurchaseRetry from "../components/shop/PendingPurchaseRetry.jsx";
import { useLeaderboardInvalidation } from "../data/leaderboards.js";
import { useServerClockSync } from "../data/serverClock.js";
import { TABS } from "./tabs.js";

const Tab = createBottomTabNavigator();

/** The five tabs, and the background work that lasts as long as the user is signed in. */
export default function TabNavigator() {
    const { t } = useTranslation();
    useServerClockSync();
    useLeaderboardInvalidation();
    return (
        <>
            <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
                {TABS.map(({ name, component, icon }) => (
                    <Tab.Screen
                        key={name}
                        name={name}
                        component={component}
                        options={{ title: t(`app.tabs.${name}`), tabBarIconName: icon }}
                    />
                ))}
            </Tab.Navigator>
            <ActiveMatchResumer />
            <PendingPurchaseRetry />
            <PushRegistration />
        </>
    );
}
