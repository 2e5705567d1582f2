import { getPlayerPoints } from "@spinward/domain";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/theme.js";
import ScorePanel from "./ScorePanel.jsx";
import { playOperationHaptic } from "./haptics.js";
import { getSideColor } from "./matchVisuals.js";

/** Both totals, with the motion and the haptic of each operation that arrives while it is on screen. */
export default function Scoreboard({ match }) {
    const [initialSeq] = useState(match.lastAppliedSeq);
    // Counting from the highest seq seen keeps a discarded queue from replaying an older operation.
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
                    userId={userId}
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
