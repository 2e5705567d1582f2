import { useTranslation } from "react-i18next";

import { colors } from "../../theme/theme.js";
import StatusBadge from "../common/StatusBadge.jsx";

const COLORS_BY_STATUS = { draft: colors.silver, open: colors.primary, finished: colors.gold };

export default function TournamentStatusBadge({ status, style }) {
    const { t } = useTranslation();
    return (
        <StatusBadge label={t(`events.status.${status}`)} color={COLORS_BY_STATUS[status]} style={style} />
    );
}
