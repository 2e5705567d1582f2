import { registerRootComponent } from "expo";
import { preventAutoHideAsync as holdSplashScreen } from "expo-splash-screen";

import App from "./App.jsx";

/** Starts the app with the `services` that an entry point has chosen. */
export function registerApp(services) {
    // The navigator hides it, once the session, the cache and the fonts have loaded.
    holdSplashScreen();
    registerRootComponent(() => <App services={services} />);
}
