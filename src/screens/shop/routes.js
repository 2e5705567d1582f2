import ShopScreen from "./ShopScreen.jsx";

export const SHOP_ROUTES = [{ name: "Shop", component: ShopScreen, path: "shop" }];
