export const BATTLE_ROUTES = [];
