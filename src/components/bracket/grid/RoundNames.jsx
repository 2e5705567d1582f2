import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors } from "../../../theme/theme.js";
import AppText from "../../common/AppText.jsx";
import { formatStageName } from "../matchText.js";
import { COLUMN_PITCH } from "./gridLayout.js";

/** The heading of each column of the grid. */
function RoundNames({ rounds }) {
    const { t } = useTranslation();
    return rounds.map(({ stage, number }, index) => (
        <AppText
            key={index}
            variant="label"
            color={colors.onSurfaceVariant}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.name}
        >
            {formatStageName(t, stage, number)}
        </AppText>
    ));
}

// A result replaces every round object, but changes the names only when it adds or removes the reset game.
export default memo(RoundNames, (previous, next) => previous.rounds.length === next.rounds.length);

const styles = StyleSheet.create({
    name: { width: COLUMN_PITCH, flexShrink: 0 },
});
