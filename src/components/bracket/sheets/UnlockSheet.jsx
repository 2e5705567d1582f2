import { bracketPasswordFormSchema } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import { useUnlockBracket } from "../../../data/brackets/editAccess.js";
import { showFlashMessage } from "../../layout/flashMessages.js";
import BottomSheet from "../../modals/BottomSheet.jsx";
import SingleFieldForm from "./SingleFieldForm.jsx";

/** Asks for the co-edit password. After a correct one it closes, then calls `onUnlocked`. */
export default function UnlockSheet({ bracket, message, onUnlocked, onClose }) {
    const { t } = useTranslation();
    const unlock = useUnlockBracket(bracket);

    async function handleUnlock({ password }) {
        await unlock.mutateAsync({ shareSlug: bracket.shareSlug, password });
        showFlashMessage({ message: t("bracket.access.unlocked") });
        onClose();
        onUnlocked?.();
    }

    return (
        <BottomSheet visible title={t("bracket.access.unlock")} onClose={onClose}>
            <SingleFieldForm
                password
                schema={bracketPasswordFormSchema}
                name="password"
                label={t("bracket.access.password")}
                autoComplete="off"
                message={message}
                submitLabel={t("bracket.access.unlockAction")}
                onSubmit={handleUnlock}
            />
        </BottomSheet>
    );
}
