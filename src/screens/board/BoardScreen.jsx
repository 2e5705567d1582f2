import { CHALLENGE_MODES, citySchema, getWriteRestriction, SECOND_MS } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import ChallengeCard from "../../components/board/ChallengeCard.jsx";
import BalancePill from "../../components/common/BalancePill.jsx";
import ChipRow from "../../components/common/ChipRow.jsx";
import CityChip from "../../components/common/CityChip.jsx";
import EmptyState from "../../components/common/EmptyState.jsx";
import FilterChip from "../../components/common/FilterChip.jsx";
import FloatingActionButton from "../../components/common/FloatingActionButton.jsx";
import PagedList from "../../components/layout/PagedList.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import WriteRestrictionNotice from "../../components/moderation/WriteRestrictionNotice.jsx";
import NotificationBell from "../../components/notifications/NotificationBell.jsx";
import { useSession } from "../../context/session.js";
import { useChallenges } from "../../data/challenges.js";
import { useServerTime } from "../../data/core/serverTime.js";

const FILTERS = ["all", "mine", ...CHALLENGE_MODES];
const ALL_CITIES = "all";
const CLOCK_INTERVAL_MS = 30 * SECOND_MS;

/** The filters are route params, so that posting a challenge can return to the list that shows it. */
function parseFilters({ city, filter } = {}, homeCity) {
    return {
        filter: FILTERS.includes(filter) ? filter : "all",
        city: city === ALL_CITIES ? null : citySchema.catch(homeCity).parse(city),
    };
}

export default function BoardScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { profile, account } = useSession();
    const now = useServerTime(CLOCK_INTERVAL_MS);
    const { city, filter } = parseFilters(route.params, profile.homeCity);
    const isMine = filter === "mine";
    const listedCity = isMine ? null : city;
    const challenges = useChallenges(
        { isMine, city: listedCity, mode: CHALLENGE_MODES.includes(filter) ? filter : null },
        now,
    );
    const isEmpty = !challenges.isPending && !challenges.error && challenges.rows.length === 0;

    function handleCityChange(nextCity) {
        navigation.setParams({ city: nextCity ?? ALL_CITIES, filter: isMine ? "all" : filter });
    }

    function handlePost() {
        navigation.navigate("NewChallenge", city ? { city } : undefined);
    }

    return (
        <ScreenLayout
            header="tab"
            title={t("app.tabs.Board")}
            updatedAt={challenges.updatedAt}
            actions={
                <>
                    <BalancePill amount={profile.starCoins} />
                    <NotificationBell />
                </>
            }
            toolbar={
                <ChipRow>
                    <CityChip value={listedCity} onChange={handleCityChange} />
                    {FILTERS.map((name) => (
                        <FilterChip
                            key={name}
                            label={t(`board.filters.${name}`)}
                            selected={name === filter}
                            onPress={() => navigation.setParams({ filter: name })}
                        />
                    ))}
                </ChipRow>
            }
            floatingAction={!isEmpty && <FloatingActionButton label={t("board.post")} onPress={handlePost} />}
        >
            <PagedList
                key={`${listedCity}/${filter}`}
                hasFloatingAction
                query={challenges}
                header={
                    account.suspendedAt && (
                        <WriteRestrictionNotice restriction={getWriteRestriction(account, now)} />
                    )
                }
                renderItem={({ item }) => (
                    <ChallengeCard
                        challenge={item}
                        now={now}
                        showsCity={listedCity === null}
                        onPress={() => navigation.navigate("ChallengeDetail", { challengeId: item.id })}
                    />
                )}
                empty={
                    <EmptyState
                        title={t(isMine ? "board.empty.mineTitle" : "board.empty.title")}
                        message={t(`board.empty.${filter}`, {
                            city: city ? t(`cities.${city}`) : t("board.empty.anyCity"),
                        })}
                        actionIcon="plus"
                        actionLabel={t("board.post")}
                        onAction={handlePost}
                        secondaryLabel={t("board.empty.showAllCities")}
                        onSecondaryAction={listedCity && (() => handleCityChange(null))}
                    />
                }
            />
        </ScreenLayout>
    );
}
