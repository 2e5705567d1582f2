import { HOUR_MS, MINUTE_MS, UNUSED_IMAGE_RETENTION_MS } from "@spinward/domain";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "../context/services.js";
import { convertToRequestError, RequestError } from "./core/requestErrors.js";
import { getServerTime } from "./core/serverTime.js";

const QUEUED = { status: "queued", url: null, uploadedAt: null, error: null };
// The margin replaces an upload before the server's clean-up can delete it.
const UPLOAD_LIFETIME_MS = UNUSED_IMAGE_RETENTION_MS - HOUR_MS;

function isUploadExpired({ uploadedAt }) {
    return uploadedAt !== null && getServerTime() - uploadedAt >= UPLOAD_LIFETIME_MS;
}

function createPhoto({ localUri = null, url = null, uploadedAt = null }) {
    const photo = { ...QUEUED, id: randomUUID(), localUri };
    return url && !isUploadExpired({ uploadedAt })
        ? { ...photo, status: "uploaded", url, uploadedAt }
        : photo;
}

function explainFailure(cause, photo) {
    const error = convertToRequestError(cause);
    // The system may purge the picker's copy of a photo while a draft waits.
    return photo.isRestored && error.reason === "image-unreadable"
        ? new RequestError("photo-missing")
        : error;
}

/**
 * The photos of a form, each uploaded as soon as it is added. A photo is `{ id, localUri, url, uploadedAt, status,
 * error }`, and `status` is "queued", "converting", "uploading", "uploaded" or "failed".
 *
 * @param {object} options `initialPhotos` holds `{ url }` for a saved image, or the photos of a stored draft.
 *   A photo is uploaded again if its upload was unfinished, or expires before the form is saved.
 */
export function usePhotoUploads({ maxCount, initialPhotos = [] }) {
    const { mediaStore } = useServices();
    const [restoredPhotos] = useState(() =>
        initialPhotos.map((photo) => ({ ...createPhoto(photo), isRestored: true })),
    );
    const [photos, setPhotos] = useState(restoredPhotos);
    const [abortControllers] = useState(() => new Map());

    function updatePhoto({ id }, changes) {
        setPhotos((current) => current.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)));
    }

    function deleteUpload(url) {
        // After a failure, the server's clean-up deletes the file.
        mediaStore.remove(url).catch(() => {});
    }

    async function uploadPhoto(photo) {
        const abortController = new AbortController();
        const { signal } = abortController;
        abortControllers.set(photo.id, abortController);
        try {
            const onProgress = (status) => updatePhoto(photo, { status });
            const { url } = await mediaStore.upload(photo.localUri, { signal, onProgress });
            if (signal.aborted) {
                deleteUpload(url);
            } else {
                updatePhoto(photo, { status: "uploaded", url, uploadedAt: getServerTime() });
            }
        } catch (error) {
            if (!signal.aborted) {
                updatePhoto(photo, { status: "failed", error: explainFailure(error, photo) });
            }
        }
    }

    function retryPhoto(photo) {
        updatePhoto(photo, QUEUED);
        uploadPhoto(photo);
    }

    const renewExpiredUploads = useEffectEvent(() => photos.filter(isUploadExpired).forEach(retryPhoto));
    useEffect(() => {
        const timer = setInterval(() => renewExpiredUploads(), MINUTE_MS);
        return () => clearInterval(timer);
    }, []);

    const resumeUploads = useEffectEvent(() => restoredPhotos.filter(({ url }) => !url).forEach(uploadPhoto));
    useEffect(() => {
        resumeUploads();
        return () => abortControllers.forEach((abortController) => abortController.abort());
    }, [abortControllers]);

    return {
        photos,
        maxCount,
        imageUrls: photos.map((photo) => photo.url).filter(Boolean),
        isComplete: photos.every((photo) => photo.status === "uploaded"),
        hasChanges:
            photos.length !== restoredPhotos.length ||
            photos.some(({ id }, index) => id !== restoredPhotos[index].id),
        addPhotos(localUris) {
            const newPhotos = localUris.map((localUri) => createPhoto({ localUri }));
            setPhotos((current) => [...current, ...newPhotos]);
            newPhotos.forEach(uploadPhoto);
        },
        retryPhoto,
        removePhoto(photo) {
            abortControllers.get(photo.id)?.abort();
            setPhotos((current) => current.filter(({ id }) => id !== photo.id));
            // A saved image stays until the form is saved without it.
            if (photo.uploadedAt !== null) {
                deleteUpload(photo.url);
            }
        },
        movePhotoToFront(photo) {
            setPhotos((current) => [photo, ...current.filter(({ id }) => id !== photo.id)]);
        },
    };
}
