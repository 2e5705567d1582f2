import {
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
    selectionAsync,
} from "expo-haptics";

const IMPACT_STYLES = {
    spin: ImpactFeedbackStyle.Light,
    over: ImpactFeedbackStyle.Medium,
    burst: ImpactFeedbackStyle.Rigid,
    extreme: ImpactFeedbackStyle.Heavy,
};

export function playOperationHaptic({ operationType, type }) {
    return operationType === "undo" ? selectionAsync() : impactAsync(IMPACT_STYLES[type]);
}

export function playResultHaptic(isWinner) {
    return notificationAsync(isWinner ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning);
}
