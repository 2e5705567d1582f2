import NotificationsScreen from "./NotificationsScreen.jsx";

export const NOTIFICATIONS_ROUTES = [
    { name: "Notifications", component: NotificationsScreen, path: "notifications" },
];
