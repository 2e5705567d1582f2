import SafetyMenuSteps from "./SafetyMenuSteps.jsx";

/**
 * Report and block, for another player's content. Takes `onDismiss`, `authorId`, `targetId` and `targetType`:
 * "challenge", "post", "user", "tournament", "bracket", or "comment" with `parentType` and `parentId`.
 */
export default function SafetyMenuSheet({ visible, ...stepProps }) {
    return visible ? <SafetyMenuSteps {...stepProps} /> : null;
}
