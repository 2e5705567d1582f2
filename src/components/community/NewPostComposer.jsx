import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useStoredPostDraft } from "../../data/postDraft.js";
import ScreenLayout from "../layout/ScreenLayout.jsx";
import NewPostForm from "./NewPostForm.jsx";

/** Loads the stored draft, then shows the form for a new post. */
export default function NewPostComposer({ feedFilters }) {
    const { t } = useTranslation();
    const { draft, isLoaded } = useStoredPostDraft();
    const [isDiscarded, setIsDiscarded] = useState(false);
    if (!isLoaded) {
        return <ScreenLayout header="close" title={t("community.newPost")} />;
    }
    return (
        <NewPostForm
            key={isDiscarded}
            storedDraft={isDiscarded ? null : draft}
            feedFilters={feedFilters}
            onDiscard={() => setIsDiscarded(true)}
        />
    );
}
