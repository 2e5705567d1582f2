import ScreenLayout from "../../components/layout/ScreenLayout.jsx";

export default function CommunityScreen() {
    return <ScreenLayout header="tab" />;
}
