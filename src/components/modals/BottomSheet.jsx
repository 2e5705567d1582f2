import { NavigationContext, useIsFocused, useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { Keyboard } from "react-native";
import { Portal } from "react-native-paper";
import SheetPanel from "./SheetPanel.jsx";

/**
 * A dialog at the bottom edge, named `title` (or `label`). The scrim, a downward drag and Android's back button
 * call `onClose`. `children` scroll and are mounted only while it is open; `footer` is pinned.
 * It is a portal rather than a native modal, so sheets can stack and flash messages stay visible.
 */
export default function BottomSheet({ visible, ...panelProps }) {
    const navigation = useNavigation();
    const isOpen = useIsFocused() && visible;

    // A field of the screen underneath would otherwise keep the keyboard over the sheet.
    useLayoutEffect(() => {
        if (isOpen) {
            Keyboard.dismiss();
        }
    }, [isOpen]);

    if (!isOpen) {
        return null;
    }
    return (
        <Portal>
            <NavigationContext value={navigation}>
                <SheetPanel {...panelProps} />
            </NavigationContext>
        </Portal>
    );
}
