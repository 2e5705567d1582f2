import { usePushToken } from "../../data/notifications.js";

export default function PushRegistration() {
    usePushToken();
    return null;
}
