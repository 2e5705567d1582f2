import { useTranslation } from "react-i18next";

import BottomSheet from "../../modals/BottomSheet.jsx";
import PlayerSearch from "./PlayerSearch.jsx";

export default function PlayerSearchSheet({ onClose, ...searchProps }) {
    const { t } = useTranslation();
    return (
        <BottomSheet visible title={t("bracket.search.title")} onClose={onClose}>
            <PlayerSearch {...searchProps} />
        </BottomSheet>
    );
}
