import ForgotPasswordScreen from "./ForgotPasswordScreen.jsx";
import LoginScreen from "./LoginScreen.jsx";
import ProfileSetupScreen from "./ProfileSetupScreen.jsx";
import RegisterScreen from "./RegisterScreen.jsx";

export const SIGN_IN_ROUTES = [
    { name: "Login", component: LoginScreen, path: "login" },
    { name: "Register", component: RegisterScreen, path: "register" },
    { name: "ForgotPassword", component: ForgotPasswordScreen, path: "forgot-password" },
];

export const PROFILE_SETUP_ROUTES = [
    { name: "ProfileSetup", component: ProfileSetupScreen, path: "profile-setup" },
];
