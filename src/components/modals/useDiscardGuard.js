import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

/**
 * While `hasChanges`, holds back any navigation that removes the screen until `<DiscardSheet guard>` is answered.
 * Call `allowLeave()` before navigating away after a successful save.
 */
export function useDiscardGuard(hasChanges) {
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState(null);
    const isLeaveAllowedRef = useRef(false);

    usePreventRemove(hasChanges, ({ data }) => {
        if (isLeaveAllowedRef.current) {
            navigation.dispatch(data.action);
        } else {
            setBlockedAction(data.action);
        }
    });

    return {
        isPrompting: blockedAction !== null,
        allowLeave() {
            isLeaveAllowedRef.current = true;
        },
        confirmLeave() {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
        },
        cancelLeave() {
            setBlockedAction(null);
        },
    };
}
