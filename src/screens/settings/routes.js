import DeleteAccountScreen from "./DeleteAccountScreen.jsx";
import EditProfileScreen from "./EditProfileScreen.jsx";
import SettingsScreen from "./SettingsScreen.jsx";

export const SETTINGS_ROUTES = [
    { name: "Settings", component: SettingsScreen, path: "settings" },
    { name: "EditProfile", component: EditProfileScreen, path: "settings/profile" },
    { name: "DeleteAccount", component: DeleteAccountScreen, path: "settings/delete-account" },
];
