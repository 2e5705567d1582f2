import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "../../context/services.js";

/**
 * Returns `{ permission, requestPermission }`; `permission` is null until it is known. It asks on first use,
 * and checks again when the user returns from the phone's settings.
 */
export function useCameraPermission() {
    const { scanner } = useServices();
    const [permission, setPermission] = useState(null);

    useEffect(() => {
        scanner
            .getPermission()
            .then((current) => (current.status === "undetermined" ? scanner.requestPermission() : current))
            .then(setPermission);
        const subscription = AppState.addEventListener("change", (appState) => {
            if (appState === "active") {
                scanner.getPermission().then(setPermission);
            }
        });
        return () => subscription.remove();
    }, [scanner]);

    return { permission, requestPermission: () => scanner.requestPermission().then(setPermission) };
}
