import { NavigationContext, useIsFocused, useNavigation } from "@react-navigation/native";
import { useId, useLayoutEffect } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Portal } from "react-native-paper";
import CoverableView from "./CoverableView.jsx";
import { registerDialog } from "./openDialogs.js";

/**
 * Renders `children` above the screens and earlier dialogs while the caller's screen is focused.
 * It is a portal rather than a native modal, so dialogs can stack and flash messages stay visible.
 */
export default function DialogPortal({ children }) {
    const dialogId = useId();
    const navigation = useNavigation();
    const isFocused = useIsFocused();

    useLayoutEffect(() => {
        if (!isFocused) {
            return undefined;
        }
        // A field of the screen underneath would otherwise keep the keyboard over the dialog.
        Keyboard.dismiss();
        return registerDialog(dialogId);
    }, [isFocused, dialogId]);

    if (!isFocused) {
        return null;
    }
    return (
        <Portal>
            <NavigationContext value={navigation}>
                <CoverableView dialogId={dialogId} style={styles.dialog}>
                    {children}
                </CoverableView>
            </NavigationContext>
        </Portal>
    );
}

const styles = StyleSheet.create({
    dialog: { flex: 1 },
});
