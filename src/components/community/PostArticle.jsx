import { canMarkPostSold } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getServerTime } from "../../data/core/serverTime.js";
import { formatDayAndTime } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import NoticeStrip from "../common/NoticeStrip.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import ImageGrid from "../media/ImageGrid.jsx";
import ImageViewer from "../media/ImageViewer.jsx";
import DialogPortal from "../modals/DialogPortal.jsx";
import HiddenContentNotice from "../moderation/HiddenContentNotice.jsx";
import PostHeader from "./PostHeader.jsx";

/** A whole post. Its images open the viewer. */
export default function PostArticle({ post }) {
    const { t } = useTranslation();
    // The viewer keeps the URLs that it opened with, so a live edit cannot remove the current page.
    const [viewerProps, setViewerProps] = useState(null);

    function handleImagePress(initialIndex) {
        setViewerProps({ urls: post.imageUrls, initialIndex });
    }

    return (
        <SurfaceCard role="article">
            <PostHeader post={post} />
            {post.hidden && <HiddenContentNotice />}
            <AppText role="heading" aria-level={2} variant="headline" selectable>
                {post.title}
            </AppText>
            {post.imageUrls.length > 0 && <ImageGrid urls={post.imageUrls} onPressImage={handleImagePress} />}
            {post.body !== "" && <AppText selectable>{post.body}</AppText>}
            {post.editedAt !== null && (
                <AppText variant="caption">
                    {t("community.detail.edited", { time: formatDayAndTime(post.editedAt, getServerTime()) })}
                </AppText>
            )}
            {canMarkPostSold(post) && !post.sold && (
                <NoticeStrip
                    tone="info"
                    icon="shield-check-outline"
                    message={t("community.detail.tradeNotice")}
                />
            )}
            {viewerProps && (
                <DialogPortal>
                    <ImageViewer {...viewerProps} onClose={() => setViewerProps(null)} />
                </DialogPortal>
            )}
        </SurfaceCard>
    );
}
