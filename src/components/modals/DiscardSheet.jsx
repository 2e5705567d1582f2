import { useTranslation } from "react-i18next";
import ConfirmSheet from "./ConfirmSheet.jsx";

/** Asks before typed text is lost. `guard` is the result of `useDiscardGuard`. */
export default function DiscardSheet({ guard }) {
    const { t } = useTranslation();
    return (
        <ConfirmSheet
            danger
            visible={guard.isPrompting}
            title={t("common.discard.title")}
            message={t("common.discard.message")}
            confirmLabel={t("common.discard.confirm")}
            cancelLabel={t("common.discard.cancel")}
            onConfirm={guard.confirmLeave}
            onClose={guard.cancelLeave}
        />
    );
}
