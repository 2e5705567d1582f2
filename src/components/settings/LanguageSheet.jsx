import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { changeLanguage, LANGUAGES } from "../../locales/i18n.js";
import MenuRow from "../common/MenuRow.jsx";
import BottomSheet from "../modals/BottomSheet.jsx";

export default function LanguageSheet({ visible, onClose }) {
    const { t, i18n } = useTranslation();

    function handleSelect(language) {
        onClose();
        changeLanguage(language);
    }

    return (
        <BottomSheet visible={visible} title={t("settings.language")} onClose={onClose}>
            <View role="radiogroup" aria-label={t("settings.language")}>
                {LANGUAGES.map((language) => (
                    <MenuRow
                        key={language}
                        role="radio"
                        aria-checked={language === i18n.language}
                        icon={language === i18n.language ? "radiobox-marked" : "radiobox-blank"}
                        label={t(`settings.languageNames.${language}`)}
                        trailingIcon={null}
                        onPress={() => handleSelect(language)}
                    />
                ))}
            </View>
        </BottomSheet>
    );
}
