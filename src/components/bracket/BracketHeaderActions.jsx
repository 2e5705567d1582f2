import { memo } from "react";
import { useTranslation } from "react-i18next";

import RoundIconButton from "../common/RoundIconButton.jsx";

function BracketHeaderActions({ onOpenSheet }) {
    const { t } = useTranslation();
    return (
        <>
            <RoundIconButton
                icon="share-variant-outline"
                label={t("common.share")}
                onPress={() => onOpenSheet("share")}
            />
            <RoundIconButton
                icon="dots-horizontal"
                label={t("common.moreActions")}
                onPress={() => onOpenSheet("menu")}
            />
        </>
    );
}

export default memo(BracketHeaderActions);
