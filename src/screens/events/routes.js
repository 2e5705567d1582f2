export const EVENTS_ROUTES = [];
