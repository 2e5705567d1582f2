import ScreenLayout from "../../components/layout/ScreenLayout.jsx";

export default function EventsScreen() {
    return <ScreenLayout header="tab" />;
}
