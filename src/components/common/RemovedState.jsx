import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { colors } from "../../theme/theme.js";
import EmptyState from "./EmptyState.jsx";

/** Stands in for an item that was deleted or cannot be read, and leads back. */
export default function RemovedState({ title, message, style }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <EmptyState
            color={colors.outline}
            title={title ?? t("common.removed.title")}
            message={message ?? t("common.removed.message")}
            actionLabel={t("common.goBack")}
            onAction={() => navigation.goBack()}
            style={style}
        />
    );
}
