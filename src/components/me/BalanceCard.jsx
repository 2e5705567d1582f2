import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme.js";
import CurrencyAmount from "../common/CurrencyAmount.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import TitleProgress from "../entities/TitleProgress.jsx";

/** A player's star coins and title progress, with `children` beside the balance. */
export default function BalanceCard({ profile: { starCoins, titleLevel }, children }) {
    return (
        <SurfaceCard style={styles.card}>
            <View style={styles.row}>
                <CurrencyAmount
                    amount={starCoins}
                    countFrom={starCoins}
                    variant="display"
                    maxFontSizeMultiplier={1}
                    style={styles.coins}
                />
                <View style={styles.actions}>{children}</View>
            </View>
            <TitleProgress titleLevel={titleLevel} starCoins={starCoins} />
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingTop: spacing.md },
    row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
    coins: { flexGrow: 1 },
    actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
