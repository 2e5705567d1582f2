import { TITLES } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { titleVisuals } from "../../theme/theme.js";
import StatusBadge from "./StatusBadge.jsx";

/** The badge of the title at `level` (1 to 5). */
export default function TitleBadge({ level, style }) {
    const { t } = useTranslation();
    const { name } = TITLES.find((title) => title.level === level);
    return <StatusBadge label={t(`titles.${name}`)} color={titleVisuals[name].color} style={style} />;
}
