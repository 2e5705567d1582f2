import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

/** Calls `onForeground` each time the app returns from the background, where its timers do not run. */
export function useForegroundListener(onForeground) {
    const handleFocusChange = useEffectEvent((isFocused) => isFocused && onForeground());
    useEffect(() => focusManager.subscribe((isFocused) => handleFocusChange(isFocused)), []);
}
