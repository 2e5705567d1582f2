import ScreenLayout from "../../components/layout/ScreenLayout.jsx";

export default function LoginScreen() {
    return <ScreenLayout header="tab" />;
}
