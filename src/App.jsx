import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import ScoreQueueProvider from "./components/battle/ScoreQueueProvider.jsx";
import ErrorBoundary from "./components/layout/ErrorBoundary.jsx";
import FlashHost from "./components/layout/FlashHost.jsx";
import SessionProvider from "./components/layout/SessionProvider.jsx";
import { ServicesContext } from "./context/services.js";
import { createQueryClient } from "./data/core/queryClient.js";
import { i18n, restoreLanguage } from "./locales/i18n.js";
import RootNavigator from "./navigation/RootNavigator.jsx";
import { FONT_SOURCES } from "./theme/fonts.js";

/** The whole app. The entry point chooses `services`: real ones in production, stand-ins in development. */
export default function App({ services }) {
    const [queryClient] = useState(createQueryClient);
    const [isLanguageRestored, setIsLanguageRestored] = useState(false);
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    const canRenderText = isLanguageRestored && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        restoreLanguage().finally(() => setIsLanguageRestored(true));
    }, []);

    return (
        <GestureHandlerRootView>
            <I18nextProvider i18n={i18n}>
                <SafeAreaProvider>
                    <StatusBar style="light" />
                    <ErrorBoundary>
                        <ServicesContext value={services}>
                            <QueryClientProvider client={queryClient}>
                                <SessionProvider>
                                    <ScoreQueueProvider>
                                        {canRenderText && <RootNavigator />}
                                    </ScoreQueueProvider>
                                </SessionProvider>
                            </QueryClientProvider>
                        </ServicesContext>
                    </ErrorBoundary>
                    <FlashHost />
                </SafeAreaProvider>
            </I18nextProvider>
        </GestureHandlerRootView>
    );
}
