import { useTranslation } from "react-i18next";
import { View } from "react-native";
import MenuRow from "../common/MenuRow.jsx";
import BottomSheet from "./BottomSheet.jsx";

/** A menu. `actions` is `[{ label, icon, onPress, description?, danger? }]`; falsy entries are skipped. A choice closes it. */
export default function ActionSheet({ visible, title, actions, onClose }) {
    const { t } = useTranslation();

    function handleSelect(onPress) {
        onClose();
        onPress();
    }

    return (
        <BottomSheet
            visible={visible}
            title={title}
            label={title ?? t("common.moreActions")}
            onClose={onClose}
        >
            <View>
                {actions.filter(Boolean).map(({ onPress, ...rowProps }) => (
                    <MenuRow
                        key={rowProps.label}
                        trailingIcon={null}
                        onPress={() => handleSelect(onPress)}
                        {...rowProps}
                    />
                ))}
            </View>
        </BottomSheet>
    );
}
