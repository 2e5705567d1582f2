import { useTranslation } from "react-i18next";
import BottomSheet from "../modals/BottomSheet.jsx";
import CityOptions from "./CityOptions.jsx";

/** Picks a city code. With `allowAll` it also offers "All cities", whose value is null. */
export default function CityPickerSheet({ visible, value, allowAll = false, onChange, onClose }) {
    const { t } = useTranslation();

    function handleSelect(code) {
        onClose();
        onChange(code);
    }

    return (
        <BottomSheet visible={visible} title={t("common.city.choose")} onClose={onClose}>
            <CityOptions value={value} allowAll={allowAll} onSelect={handleSelect} />
        </BottomSheet>
    );
}
