import { useTranslation } from "react-i18next";

import NoticeStrip from "../common/NoticeStrip.jsx";

export default function HiddenContentNotice() {
    const { t } = useTranslation();

    return (
        <NoticeStrip
            icon="eye-off-outline"
            title={t("moderation.hidden.title")}
            message={t("moderation.hidden.message")}
        />
    );
}
