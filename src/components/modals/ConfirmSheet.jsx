import { useTranslation } from "react-i18next";
import { colors } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import PillButton from "../common/PillButton.jsx";
import BottomSheet from "./BottomSheet.jsx";

/** Asks before an action. It stays open after `onConfirm`, and cannot be closed while `pending`. */
export default function ConfirmSheet({
    visible,
    title,
    message,
    confirmLabel,
    cancelLabel,
    danger = false,
    pending = false,
    confirmDisabled = false,
    onConfirm,
    onClose,
    children,
}) {
    const { t } = useTranslation();

    function handleClose() {
        if (!pending) {
            onClose();
        }
    }

    const buttons = (
        <>
            <PillButton
                variant={danger ? "danger" : "primary"}
                label={confirmLabel}
                pending={pending}
                disabled={confirmDisabled}
                onPress={() => onConfirm()}
            />
            <PillButton
                variant="secondary"
                label={cancelLabel ?? t("common.cancel")}
                disabled={pending}
                onPress={handleClose}
            />
        </>
    );
    return (
        <BottomSheet visible={visible} title={title} footer={buttons} onClose={handleClose}>
            {message ? <AppText color={colors.onSurfaceVariant}>{message}</AppText> : null}
            {children}
        </BottomSheet>
    );
}
