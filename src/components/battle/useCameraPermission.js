import { useEffect, useState } from "react";

import { useServices } from "../../context/services.js";
import { useForegroundListener } from "../../data/core/foreground.js";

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
    }, [scanner]);
    useForegroundListener(() => scanner.getPermission().then(setPermission));

    return { permission, requestPermission: () => scanner.requestPermission().then(setPermission) };
}
