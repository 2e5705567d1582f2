import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_POST_IMAGE_COUNT, postFormSchema } from "@spinward/domain";
import { useForm } from "react-hook-form";

import { usePhotoUploads } from "../../data/photoUploads.js";

/** The state of `PostForm`: the text fields and the photo uploads. */
export function usePostForm({ fields: { category, city, title, body }, photos }) {
    const form = useForm({
        resolver: zodResolver(postFormSchema),
        defaultValues: { category, city, title, body },
    });
    const uploads = usePhotoUploads({ maxCount: MAX_POST_IMAGE_COUNT, initialPhotos: photos });
    return { form, uploads };
}
