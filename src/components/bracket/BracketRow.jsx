import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { formatDay } from "../../utils/formatting.js";
import MenuRow from "../common/MenuRow.jsx";

export default function BracketRow({ bracket: { shareSlug, title, size, createdAt }, isCoEdited = false }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const note = isCoEdited ? t("bracket.list.coEditing") : formatDay(createdAt);
    return (
        <MenuRow
            icon="tournament"
            label={title}
            description={`${t("bracket.playerCount", { count: size })} · ${note}`}
            onPress={() => navigation.navigate("Bracket", { shareSlug })}
        />
    );
}
