import { COIN_CLAIM_AMOUNT, getNextCoinClaimTime, MINUTE_MS } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { useSession } from "../../context/session.js";
import { useServerTime } from "../../data/core/serverTime.js";
import { useClaimStarCoins } from "../../data/players.js";
import { currencyVisuals } from "../../theme/theme.js";
import { formatDayAndTime } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import PillButton from "../common/PillButton.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import { showErrorMessage, showFlashMessage } from "../layout/flashMessages.js";

const TEXT_PARAMS = { amount: COIN_CLAIM_AMOUNT };

/** Offers the free star coins, or says when they can next be claimed. It renders only at a balance of 0. */
export default function CoinClaimCard({ style }) {
    const { t } = useTranslation();
    const { profile, account } = useSession();
    const now = useServerTime(MINUTE_MS);
    const claim = useClaimStarCoins({
        onSuccess: () => showFlashMessage({ message: t("me.claim.claimed", TEXT_PARAMS) }),
        onError: showErrorMessage,
    });
    if (profile.starCoins > 0) {
        return null;
    }

    const nextClaimAt = getNextCoinClaimTime(account.lastCoinClaimAt);
    const canClaim = now >= nextClaimAt;
    return (
        <SurfaceCard tint={currencyVisuals.coins.color} style={style}>
            <AppText role="heading" aria-level={2} variant="title">
                {t("me.claim.title")}
            </AppText>
            <AppText>
                {canClaim
                    ? t("me.claim.message", TEXT_PARAMS)
                    : t("me.claim.waiting", { ...TEXT_PARAMS, time: formatDayAndTime(nextClaimAt, now) })}
            </AppText>
            {canClaim && (
                <PillButton
                    icon={currencyVisuals.coins.icon}
                    label={t("me.claim.action", TEXT_PARAMS)}
                    pending={claim.isPending}
                    onPress={() => claim.mutate({})}
                />
            )}
        </SurfaceCard>
    );
}
