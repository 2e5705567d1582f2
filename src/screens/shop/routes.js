export const SHOP_ROUTES = [];
