import LoginScreen from "./LoginScreen.jsx";
import ProfileSetupScreen from "./ProfileSetupScreen.jsx";

export const SIGN_IN_ROUTES = [{ name: "Login", component: LoginScreen, path: "login" }];

export const PROFILE_SETUP_ROUTES = [
    { name: "ProfileSetup", component: ProfileSetupScreen, path: "profile-setup" },
];
