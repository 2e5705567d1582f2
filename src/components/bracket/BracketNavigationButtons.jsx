import { memo } from "react";
import { useTranslation } from "react-i18next";

import RoundIconButton from "../common/RoundIconButton.jsx";

/** `onFit` is given only while a grid is shown. */
function BracketNavigationButtons({ onOpenSheet, onFit }) {
    const { t } = useTranslation();
    return (
        <>
            <RoundIconButton
                icon="magnify"
                label={t("bracket.search.title")}
                onPress={() => onOpenSheet("search")}
            />
            <RoundIconButton
                icon="format-list-numbered"
                label={t("bracket.grid.rounds")}
                onPress={() => onOpenSheet("rounds")}
            />
            {onFit && (
                <RoundIconButton icon="fit-to-screen-outline" label={t("bracket.grid.fit")} onPress={onFit} />
            )}
        </>
    );
}

export default memo(BracketNavigationButtons);
