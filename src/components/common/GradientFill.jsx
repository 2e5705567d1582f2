import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

const START = { x: 0, y: 0 };
const END_BY_DIRECTION = { diagonal: { x: 1, y: 1 }, horizontal: { x: 1, y: 0 }, vertical: { x: 0, y: 1 } };

/** A gradient that covers its parent, behind the parent's later children. The parent clips it. */
export default function GradientFill({ colors, direction = "diagonal" }) {
    return (
        <LinearGradient colors={colors} start={START} end={END_BY_DIRECTION[direction]} style={styles.fill} />
    );
}

const styles = StyleSheet.create({
    fill: { position: "absolute", inset: 0, pointerEvents: "none" },
});
