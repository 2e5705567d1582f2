import { useNavigation } from "@react-navigation/native";
import { DIAMOND_PRICES } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSession } from "../../context/session.js";
import { colors, spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import EventsActionTile from "./EventsActionTile.jsx";

const PRICE = DIAMOND_PRICES.tournament;

/** Join by code, and Create, which opens the shop first when the balance is below the price. */
export default function EventsActions() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const balance = useSession().account.redDiamonds;

    function handleCreate() {
        if (balance < PRICE) {
            navigation.navigate("Shop", { requiredDiamonds: PRICE, opensTournamentEditor: true });
        } else {
            navigation.navigate("TournamentEditor");
        }
    }

    return (
        <View style={styles.row}>
            <EventsActionTile
                icon="qrcode-scan"
                color={colors.tertiary}
                title={t("events.join.title")}
                caption={t("events.join.caption")}
                onPress={() => navigation.navigate("JoinTournament")}
            />
            <EventsActionTile
                icon="trophy-outline"
                color={colors.primary}
                title={t("events.create.title")}
                caption={t("events.create.caption", { price: PRICE, balance: formatNumber(balance) })}
                onPress={handleCreate}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.gap },
});
