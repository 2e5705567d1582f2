import { POST_CATEGORIES } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import BalancePill from "../../components/common/BalancePill.jsx";
import ChipRow from "../../components/common/ChipRow.jsx";
import CityChip from "../../components/common/CityChip.jsx";
import EmptyState from "../../components/common/EmptyState.jsx";
import FilterChip from "../../components/common/FilterChip.jsx";
import FloatingActionButton from "../../components/common/FloatingActionButton.jsx";
import RoundIconButton from "../../components/common/RoundIconButton.jsx";
import PostList from "../../components/community/PostList.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { useSession } from "../../context/session.js";
import { usePostFeed } from "../../data/posts.js";

const NO_FILTERS = { city: null, category: null };

export default function CommunityScreen({ navigation }) {
    const { t } = useTranslation();
    const { account } = useSession();
    const [filters, setFilters] = useState(NO_FILTERS);
    const feed = usePostFeed(filters);
    const isFiltered = filters.city !== null || filters.category !== null;
    const handleCompose = () => navigation.navigate("PostComposer", filters);

    const actions = (
        <>
            <BalancePill
                currency="diamonds"
                amount={account.redDiamonds}
                onPress={() => navigation.navigate("Shop")}
            />
            <RoundIconButton
                icon="text-box-multiple-outline"
                label={t("community.myPosts")}
                onPress={() => navigation.navigate("MyPosts")}
            />
        </>
    );
    const toolbar = (
        <ChipRow>
            <CityChip value={filters.city} onChange={(city) => setFilters({ ...filters, city })} />
            {[null, ...POST_CATEGORIES].map((category) => (
                <FilterChip
                    key={category}
                    label={t(category ? `community.categories.${category}` : "community.allCategories")}
                    selected={category === filters.category}
                    onPress={() => setFilters({ ...filters, category })}
                />
            ))}
        </ChipRow>
    );
    const emptyState = (
        <EmptyState
            icon="forum-outline"
            title={t("community.feed.emptyTitle")}
            message={t(isFiltered ? "community.feed.emptyFilteredMessage" : "community.feed.emptyMessage")}
            actionLabel={t("community.newPost")}
            actionIcon="pencil"
            onAction={handleCompose}
            secondaryLabel={isFiltered ? t("community.feed.clearFilters") : undefined}
            onSecondaryAction={() => setFilters(NO_FILTERS)}
        />
    );
    const isEmpty = feed.rows.length === 0 && !feed.isPending && !feed.error;

    return (
        <ScreenLayout
            header="tab"
            title={t("app.tabs.Community")}
            actions={actions}
            toolbar={toolbar}
            updatedAt={feed.updatedAt}
            floatingAction={
                !isEmpty && (
                    <FloatingActionButton
                        icon="pencil"
                        label={t("community.newPost")}
                        onPress={handleCompose}
                    />
                )
            }
        >
            <PostList key={`${filters.city}/${filters.category}`} query={feed} empty={emptyState} />
        </ScreenLayout>
    );
}
