import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/session.js";
import { clearPostDraft, savePostDraft } from "../../data/postDraft.js";
import { showFlashMessage } from "../layout/flashMessages.js";

/** Stores the draft after every change, or removes it when it is empty. Returns whether it has content. */
export function usePostDraftAutosave({ draftId, form, photos }) {
    const { t } = useTranslation();
    const { userId } = useSession();
    const { category, city, title, body } = useWatch({ control: form.control });
    const hasContent = title !== "" || body !== "" || photos.length > 0;

    useEffect(() => {
        const draft = { draftId, fields: { category, city, title, body }, photos };
        const write = hasContent ? savePostDraft(userId, draft) : clearPostDraft(userId);
        write.catch(() =>
            showFlashMessage({ message: t("community.composer.draftNotSaved"), tone: "warning" }),
        );
    }, [userId, draftId, category, city, title, body, photos, hasContent, t]);

    return hasContent;
}
