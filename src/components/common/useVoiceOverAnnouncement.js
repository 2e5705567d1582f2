import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Speaks `message` on iOS, which has no live regions, when it appears or changes. A falsy value is silent. */
export function useVoiceOverAnnouncement(message) {
    useEffect(() => {
        if (message && Platform.OS === "ios") {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}
