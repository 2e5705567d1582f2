import { CommonActions } from "@react-navigation/native";

/** Opens a match directly above the tabs, so that closing it never uncovers a used code or an earlier match. */
export function createOpenMatchAction(matchId) {
    return (state) =>
        CommonActions.reset({
            ...state,
            index: 1,
            routes: [state.routes[0], { name: "Match", params: { matchId } }],
        });
}
