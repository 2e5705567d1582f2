import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hideAsync as hideSplashScreen } from "expo-splash-screen";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { PaperProvider } from "react-native-paper";

import AppIcon from "../components/common/AppIcon.jsx";
import { useServices } from "../context/services.js";
import { useSession } from "../context/session.js";
import { navigationTheme, paperTheme } from "../theme/theme.js";
import { createLinking } from "./linking.js";
import { ROUTES_BY_STATUS } from "./routes.js";

const PAPER_SETTINGS = { icon: (iconProps) => <AppIcon {...iconProps} /> };

const Stack = createNativeStackNavigator();

export default function RootNavigator() {
    const { t } = useTranslation();
    const { config } = useServices();
    const { status } = useSession();
    const navigation = useNavigationContainerRef();
    const linking = useMemo(() => createLinking(config.publicPagesUrl), [config]);
    const routes = ROUTES_BY_STATUS[status];

    // A bracket opened from a link while signed out has no screen beneath it.
    function handleUnhandledAction(action) {
        if (action.type === "GO_BACK") {
            navigation.reset({ routes: [{ name: routes[0].name }] });
        }
    }

    // A link that waited for the sign-in is restored as the only route, but the tabs belong beneath every screen.
    function handleStateChange(state) {
        if (status === "ready" && state.routes[0].name !== "Tabs") {
            navigation.reset({ routes: [{ name: "Tabs" }, ...state.routes] });
        }
    }

    return (
        <NavigationContainer
            ref={navigation}
            theme={navigationTheme}
            linking={linking}
            documentTitle={{ formatter: () => t("common.appName") }}
            onReady={hideSplashScreen}
            onStateChange={handleStateChange}
            onUnhandledAction={handleUnhandledAction}
        >
            {/* Sheets render at this provider, so it sits inside the container to let them navigate. */}
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                <Stack.Navigator
                    screenOptions={{ headerShown: false }}
                    UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
                >
                    {routes.map(({ name, component, options }) => (
                        <Stack.Screen key={name} name={name} component={component} options={options} />
                    ))}
                </Stack.Navigator>
            </PaperProvider>
        </NavigationContainer>
    );
}
