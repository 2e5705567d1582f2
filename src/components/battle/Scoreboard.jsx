import { getPlayerPoints } from "@spinward/domain";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/theme.js";
import ScorePanel from "./ScorePanel.jsx";
import { playOperationHaptic } from "./haptics.js";
import { getSideColor } from "./matchVisuals.js";

/** Both totals, with the motion and the haptic of each operation that arrives while it is on screen. */
export default function Scoreboard({ match, names }) {
    const [initialSeq] = useState(match.lastAppliedSeq);
    // An acknowledgement replaces the operation object, and a discarded queue lowers the seq; neither is a new tap.
    const playedSeq = useRef(initialSeq);
    const newOperation = match.lastAppliedSeq > initialSeq ? match.operations.at(-1) : null;

    useEffect(() => {
        if (newOperation && newOperation.seq > playedSeq.current) {
            playOperationHaptic(newOperation);
        }
        playedSeq.current = newOperation?.seq ?? initialSeq;
    }, [newOperation, initialSeq]);

    return (
        <View style={styles.row}>
            {match.playerIds.map((userId) => (
                <ScorePanel
                    key={userId}
                    matchId={match.id}
                    userId={userId}
                    name={names[userId]}
                    color={getSideColor(match, userId)}
                    points={getPlayerPoints(match, userId)}
                    targetPoints={match.targetPoints}
                    newFinish={newOperation?.scorerSideUserId === userId ? newOperation : null}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.gap },
});
