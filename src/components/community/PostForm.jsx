import { MAX_POST_BODY_LENGTH, MAX_POST_TITLE_LENGTH } from "@spinward/domain";
import { useRef } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors } from "../../theme/theme.js";
import CityField from "../common/CityField.jsx";
import FormTextField from "../common/FormTextField.jsx";
import PillButton from "../common/PillButton.jsx";
import StatusText from "../common/StatusText.jsx";
import ScreenLayout from "../layout/ScreenLayout.jsx";
import PhotoAttachments from "../media/PhotoAttachments.jsx";
import CategoryField from "./CategoryField.jsx";

/**
 * The screen on which a post is written or edited. `form` and `uploads` come from `usePostForm`, and `onSubmit`
 * receives the valid content with its `imageUrls`. `notice` stands above the fields and `children` below them.
 */
export default function PostForm({ form, uploads, title, submitLabel, onSubmit, notice, children }) {
    const { t } = useTranslation();
    const scrollRef = useRef(null);
    const { control } = form;
    const { isSubmitting } = useFormState({ control });
    const category = useWatch({ control, name: "category" });
    const hasFailedUpload = uploads.photos.some((photo) => photo.status === "failed");

    function handleSubmitPress() {
        return form.handleSubmit(
            (fields) => onSubmit({ ...fields, imageUrls: uploads.imageUrls }),
            () => scrollRef.current.scrollTo({ y: 0 }),
        )();
    }

    const footer = (
        <>
            {!uploads.isComplete && (
                <StatusText color={hasFailedUpload ? colors.error : undefined}>
                    {hasFailedUpload
                        ? t("community.composer.fixUploads")
                        : t("community.composer.waitForUploads", {
                              number: uploads.imageUrls.length,
                              total: uploads.photos.length,
                          })}
                </StatusText>
            )}
            <PillButton
                label={submitLabel}
                pending={isSubmitting}
                disabled={!uploads.isComplete}
                onPress={handleSubmitPress}
            />
        </>
    );

    return (
        <ScreenLayout scroll scrollRef={scrollRef} header="close" title={title} footer={footer}>
            {notice}
            <CategoryField control={control} disabled={isSubmitting} />
            <FormTextField
                control={control}
                name="title"
                label={t("community.composer.titleLabel")}
                maxCharacters={MAX_POST_TITLE_LENGTH}
                readOnly={isSubmitting}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus("body")}
            />
            <FormTextField
                multiline
                control={control}
                name="body"
                label={t("community.composer.bodyLabel")}
                placeholder={t("community.composer.bodyPlaceholder", { context: category })}
                maxCharacters={MAX_POST_BODY_LENGTH}
                readOnly={isSubmitting}
                inputStyle={styles.body}
            />
            <PhotoAttachments
                uploads={uploads}
                title={t("community.composer.photos")}
                disabled={isSubmitting}
            />
            <CityField control={control} name="city" disabled={isSubmitting} />
            {children}
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    body: { minHeight: 110 },
});
