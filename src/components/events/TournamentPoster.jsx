import { deriveTopAppearance } from "@spinward/domain";
import { StyleSheet, View } from "react-native";

import { colors, gradients } from "../../theme/theme.js";
import GradientFill from "../common/GradientFill.jsx";
import SpinningTop from "../common/SpinningTop.jsx";
import RemoteImage from "../media/RemoteImage.jsx";

/** Covers its parent with the uploaded poster or, without one, a drawn top that `topStyle` positions. */
export default function TournamentPoster({ tournament, topSize, topStyle }) {
    if (tournament.posterUrl) {
        return <RemoteImage url={tournament.posterUrl} style={styles.fill} />;
    }
    const { bladeCount } = deriveTopAppearance(tournament.id);
    const color = tournament.status === "finished" ? colors.gold : colors.tertiary;
    return (
        <View style={styles.fill}>
            <GradientFill colors={gradients.poster} />
            <SpinningTop size={topSize} color={color} bladeCount={bladeCount} style={topStyle} />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
