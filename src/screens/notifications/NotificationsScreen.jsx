import { MINUTE_MS } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import AppText from "../../components/common/AppText.jsx";
import EmptyState from "../../components/common/EmptyState.jsx";
import RoundIconButton from "../../components/common/RoundIconButton.jsx";
import SkeletonList from "../../components/common/SkeletonList.jsx";
import { showErrorMessage } from "../../components/layout/flashMessages.js";
import PagedList from "../../components/layout/PagedList.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import NotificationRow from "../../components/notifications/NotificationRow.jsx";
import { useServerTime } from "../../data/core/serverTime.js";
import {
    useMarkAllNotificationsRead,
    useMarkNotificationRead,
    useNotifications,
    usePushToken,
} from "../../data/notifications.js";
import { spacing } from "../../theme/theme.js";
import { getTargetRoute } from "../../utils/getTargetRoute.js";

export default function NotificationsScreen({ navigation }) {
    const { t } = useTranslation();
    const now = useServerTime(MINUTE_MS);
    const notifications = useNotifications();
    const isPushUnavailable = usePushToken() === null;
    const markRead = useMarkNotificationRead();
    const markAllRead = useMarkAllNotificationsRead({ onError: showErrorMessage });

    function handleOpen(notification) {
        // The item opens also offline; the entry then stays unread.
        if (!notification.read) {
            markRead.mutate(notification.id);
        }
        // Settings has the user's own profile and the support address.
        navigation.navigate(
            ...(notification.targetType === "user" ? ["Settings"] : getTargetRoute(notification)),
        );
    }

    return (
        <ScreenLayout
            title={t("notifications.title")}
            updatedAt={notifications.updatedAt}
            actions={
                notifications.unreadCount > 0 && (
                    <RoundIconButton
                        icon="check-all"
                        label={t("notifications.markAllRead")}
                        disabled={markAllRead.isPending}
                        onPress={() => markAllRead.mutate()}
                    />
                )
            }
            footer={
                isPushUnavailable && (
                    <AppText variant="caption" align="center">
                        {t("notifications.pushUnavailable")}
                    </AppText>
                )
            }
        >
            <PagedList
                query={notifications}
                gap={spacing.sm}
                renderItem={({ item }) => (
                    <NotificationRow notification={item} now={now} onPress={() => handleOpen(item)} />
                )}
                skeleton={<SkeletonList count={6} />}
                empty={
                    <EmptyState
                        icon="bell-outline"
                        title={t("notifications.empty.title")}
                        message={t("notifications.empty.message")}
                        actionLabel={t("notifications.empty.action")}
                        onAction={() => navigation.popTo("Tabs", { screen: "Board" })}
                    />
                }
            />
        </ScreenLayout>
    );
}
