import { getBalanceChange, getOpponentId } from "@spinward/domain";
import { StyleSheet, View } from "react-native";

import { useSession } from "../../context/session.js";
import { usePlayerName } from "../../data/profiles.js";
import { colors, currencyVisuals, spacing } from "../../theme/theme.js";
import { formatNumber, formatSignedNumber } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import CurrencyAmount from "../common/CurrencyAmount.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import TitleProgress from "../entities/TitleProgress.jsx";
import { getMatchCurrency } from "./matchVisuals.js";

/** What the settlement did to both balances. It renders nothing for a match that was not settled. */
export default function BalanceChangeCard({ match, showProgress = false }) {
    const { userId } = useSession();
    const opponentName = usePlayerName(getOpponentId(match, userId));
    const outcome = match.settlement?.[userId];
    if (!outcome) {
        return null;
    }
    const { balanceBefore, balanceAfter, titleLevel } = outcome;
    const currency = getMatchCurrency(match);
    const change = getBalanceChange(match, userId);
    return (
        <SurfaceCard>
            <View style={styles.row}>
                <CurrencyAmount
                    signed
                    variant="display"
                    currency={currency}
                    amount={change}
                    countFrom={showProgress ? 0 : undefined}
                    color={change > 0 ? currencyVisuals[currency].color : colors.error}
                />
                <View style={styles.balances}>
                    <AppText variant="title">
                        {`${formatNumber(balanceBefore)} → ${formatNumber(balanceAfter)}`}
                    </AppText>
                    <View style={styles.opponent}>
                        <AppText variant="caption" numberOfLines={1} style={styles.opponentName}>
                            {opponentName}
                        </AppText>
                        <AppText variant="caption">{formatSignedNumber(-change)}</AppText>
                    </View>
                </View>
            </View>
            {showProgress && titleLevel !== null && (
                <TitleProgress
                    titleLevel={titleLevel}
                    starCoins={balanceAfter}
                    previousStarCoins={balanceBefore}
                    showCaption={false}
                />
            )}
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
    balances: { flexGrow: 1, alignItems: "flex-end" },
    opponent: { flexDirection: "row", gap: spacing.xs },
    opponentName: { maxWidth: 88 },
});
