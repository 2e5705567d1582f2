import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useUnreadNotificationCount } from "../../data/notifications.js";
import RoundIconButton from "../common/RoundIconButton.jsx";

export default function NotificationBell() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const unreadCount = useUnreadNotificationCount();

    return (
        <RoundIconButton
            icon="bell-outline"
            label={
                unreadCount > 0
                    ? t("notifications.bellUnread", { count: unreadCount })
                    : t("notifications.title")
            }
            badgeCount={unreadCount}
            onPress={() => navigation.navigate("Notifications")}
        />
    );
}
