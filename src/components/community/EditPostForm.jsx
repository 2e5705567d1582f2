import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useEditPost } from "../../data/posts.js";
import AppText from "../common/AppText.jsx";
import { showErrorMessage, showFlashMessage } from "../layout/flashMessages.js";
import DiscardSheet from "../modals/DiscardSheet.jsx";
import { useDiscardGuard } from "../modals/useDiscardGuard.js";
import PostForm from "./PostForm.jsx";
import { usePostForm } from "./usePostForm.js";

export default function EditPostForm({ post }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { form, uploads } = usePostForm({ fields: post, photos: post.imageUrls.map((url) => ({ url })) });
    const { isDirty } = useFormState({ control: form.control });
    const hasChanges = isDirty || uploads.hasChanges;
    const discardGuard = useDiscardGuard(hasChanges);
    const edit = useEditPost(post);

    async function handleSaveChanges(content) {
        try {
            if (hasChanges) {
                await edit.mutateAsync(content);
                showFlashMessage({ message: t("community.composer.saved") });
            }
            discardGuard.allowLeave();
            if (navigation.isFocused()) {
                navigation.goBack();
            }
        } catch (error) {
            showErrorMessage(error);
        }
    }

    return (
        <PostForm
            form={form}
            uploads={uploads}
            title={t("community.detail.edit")}
            submitLabel={t("community.composer.save")}
            onSubmit={handleSaveChanges}
        >
            <AppText variant="caption" align="center">
                {t("community.composer.editIsFree")}
            </AppText>
            <DiscardSheet guard={discardGuard} />
        </PostForm>
    );
}
