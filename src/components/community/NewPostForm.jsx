import { useNavigation } from "@react-navigation/native";
import { CITY_CODES, DIAMOND_PRICES, getAllowedPostCategories } from "@spinward/domain";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/session.js";
import { usePublishPost } from "../../data/posts.js";
import NoticeStrip from "../common/NoticeStrip.jsx";
import { showErrorMessage, showFlashMessage } from "../layout/flashMessages.js";
import ConfirmSheet from "../modals/ConfirmSheet.jsx";
import DiamondCostCard from "../shop/DiamondCostCard.jsx";
import PostForm from "./PostForm.jsx";
import { usePostDraftAutosave } from "./usePostDraftAutosave.js";
import { usePostForm } from "./usePostForm.js";

const PRICE = DIAMOND_PRICES.post;

function buildEmptyDraft(feedFilters, { profile, account }) {
    const category = getAllowedPostCategories(account.roles).includes(feedFilters.category)
        ? feedFilters.category
        : null;
    const city = CITY_CODES.includes(feedFilters.city) ? feedFilters.city : profile.homeCity;
    return { draftId: randomUUID(), fields: { category, city, title: "", body: "" }, photos: [] };
}

/**
 * Writes a post, starting from `storedDraft`, or else from the category and city in `feedFilters`.
 * `onDiscard` asks for a form without the stored draft.
 */
export default function NewPostForm({ storedDraft, feedFilters, onDiscard }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const session = useSession();
    const [initialDraft] = useState(() => storedDraft ?? buildEmptyDraft(feedFilters, session));
    const { draftId } = initialDraft;
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const { form, uploads } = usePostForm(initialDraft);
    const hasContent = usePostDraftAutosave({ draftId, form, photos: uploads.photos });
    const publication = usePublishPost();

    useEffect(
        () =>
            navigation.addListener("beforeRemove", ({ data: { action } }) => {
                // Publishing replaces the screen; every other way out leaves the draft behind.
                if (hasContent && action.type !== "REPLACE") {
                    showFlashMessage({ message: t("community.composer.draftSaved"), tone: "info" });
                }
            }),
        [navigation, hasContent, t],
    );

    // The server judges the balance: a retry must succeed even though its first attempt spent the last diamond.
    async function handlePublish(content) {
        try {
            const { postId } = await publication.mutateAsync({ draftId, content });
            showFlashMessage({ message: t("community.composer.published") });
            if (navigation.isFocused()) {
                navigation.replace("PostDetail", { postId });
            }
        } catch (error) {
            if (error.reason === "insufficient-diamonds" && navigation.isFocused()) {
                navigation.navigate("Shop", { requiredDiamonds: PRICE });
                return;
            }
            if (error.reason === "image-expired") {
                uploads.photos
                    .filter(({ url }) => error.params.missingUrls.includes(url))
                    .forEach(uploads.retryPhoto);
            }
            showErrorMessage(error);
        }
    }

    function handleDiscard() {
        uploads.photos.forEach(uploads.removePhoto);
        onDiscard();
    }

    const restoredNotice = storedDraft && (
        <NoticeStrip
            tone="info"
            icon="history"
            message={t("community.composer.draftRestored")}
            actionLabel={t("community.composer.startOver")}
            onAction={() => setIsConfirmingDiscard(true)}
        />
    );

    return (
        <PostForm
            form={form}
            uploads={uploads}
            title={t("community.newPost")}
            submitLabel={t("community.composer.publish", { count: PRICE })}
            onSubmit={handlePublish}
            notice={restoredNotice}
        >
            <DiamondCostCard price={PRICE} />
            <ConfirmSheet
                danger
                visible={isConfirmingDiscard}
                title={t("community.composer.discardTitle")}
                message={t("community.composer.discardMessage")}
                confirmLabel={t("common.discard.confirm")}
                cancelLabel={t("common.discard.cancel")}
                onConfirm={handleDiscard}
                onClose={() => setIsConfirmingDiscard(false)}
            />
        </PostForm>
    );
}
