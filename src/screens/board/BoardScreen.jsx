import ScreenLayout from "../../components/layout/ScreenLayout.jsx";

export default function BoardScreen() {
    return <ScreenLayout header="tab" />;
}
