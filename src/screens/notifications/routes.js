export const NOTIFICATIONS_ROUTES = [];
