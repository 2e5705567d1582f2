import ScreenLayout from "../../components/layout/ScreenLayout.jsx";

export default function ProfileSetupScreen() {
    return <ScreenLayout header="tab" />;
}
