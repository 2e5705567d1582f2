import ScreenLayout from "../../components/layout/ScreenLayout.jsx";

export default function BracketScreen() {
    return <ScreenLayout header="tab" />;
}
