import { StyleSheet } from "react-native";
import { formatNumber } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import TitleBadge from "../common/TitleBadge.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";

const MIN_VALUE_WIDTH = 48;

/** The end of a leaderboard row: the player's title, where there is room, and the ranked value. */
export default function RankedValue({ titleLevel, value }) {
    const isCompact = useIsCompactScreen();
    return (
        <>
            {!isCompact && <TitleBadge level={titleLevel} />}
            <AppText variant="numeral" align="right" style={styles.value}>
                {formatNumber(value)}
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    value: { minWidth: MIN_VALUE_WIDTH },
});
