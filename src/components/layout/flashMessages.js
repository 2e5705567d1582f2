import { AccessibilityInfo } from "react-native";
import { showMessage } from "react-native-flash-message";
import { translateError } from "../../locales/translateError.js";

const DURATION_MS_BY_TONE = { success: 2500, info: 3500, warning: 5000, error: 5000 };

/** Shows `message` in a banner at the top. `tone` is "success", "info", "warning" or "error". */
export function showFlashMessage({ message, tone = "success" }) {
    showMessage({ message, tone, duration: DURATION_MS_BY_TONE[tone] });
    AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the translated cause of a failed request. */
export function showErrorMessage(error) {
    showFlashMessage({ message: translateError(error), tone: "error" });
}
