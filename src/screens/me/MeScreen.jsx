import ScreenLayout from "../../components/layout/ScreenLayout.jsx";

export default function MeScreen() {
    return <ScreenLayout header="tab" />;
}
