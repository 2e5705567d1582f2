import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While the caller's screen is focused, Android's back button calls `onBack` instead of navigating. */
export function useAndroidBack(onBack) {
    const isFocused = useIsFocused();
    const handleBackPress = useEffectEvent(() => {
        onBack();
        return true;
    });

    useEffect(() => {
        if (Platform.OS !== "android" || !isFocused) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
        return () => subscription.remove();
    }, [isFocused]);
}
