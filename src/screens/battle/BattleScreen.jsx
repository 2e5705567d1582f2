import ScreenLayout from "../../components/layout/ScreenLayout.jsx";

export default function BattleScreen() {
    return <ScreenLayout header="tab" />;
}
