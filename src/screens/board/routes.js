export const BOARD_ROUTES = [];
