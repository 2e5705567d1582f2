import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../context/services.js";
import { showErrorMessage, showFlashMessage } from "../layout/flashMessages.js";

/** Adds photos from the phone's library to `uploads`, the result of `usePhotoUploads`. */
export function usePhotoPicker({ photos, maxCount, addPhotos }) {
    const { t } = useTranslation();
    const { photoLibrary } = useServices();
    const [isAccessDenied, setIsAccessDenied] = useState(false);
    const isOpenRef = useRef(false);
    const remainingCount = maxCount - photos.length;

    function showLimitMessage() {
        showFlashMessage({
            message: t("community.media.limitReached", { count: maxCount }),
            tone: "warning",
        });
    }

    async function pickAndAddPhotos() {
        const isGranted = await photoLibrary.requestAccess();
        setIsAccessDenied(!isGranted);
        const localUris = isGranted ? await photoLibrary.pickPhotos(remainingCount) : [];
        // Some Android galleries ignore the selection limit.
        if (localUris.length > remainingCount) {
            showLimitMessage();
        }
        addPhotos(localUris.slice(0, remainingCount));
    }

    async function openPicker() {
        if (remainingCount === 0) {
            showLimitMessage();
        } else if (!isOpenRef.current) {
            isOpenRef.current = true;
            await pickAndAddPhotos().catch(() => showErrorMessage({ reason: "image-unreadable" }));
            isOpenRef.current = false;
        }
    }

    return { openPicker, isAccessDenied };
}
