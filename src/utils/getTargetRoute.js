const ROUTES_BY_TARGET_TYPE = {
    challenge: ["ChallengeDetail", "challengeId"],
    post: ["PostDetail", "postId"],
    user: ["PlayerProfile", "userId"],
    tournament: ["TournamentDetail", "tournamentId"],
    bracket: ["Bracket", "shareSlug"],
};

/** Returns the arguments of `navigate` for the target of a notification or report. A comment opens its parent. */
export function getTargetRoute({ targetType, targetId, parentType, parentId }) {
    const [routeName, paramName] = ROUTES_BY_TARGET_TYPE[parentType ?? targetType];
    return [routeName, { [paramName]: parentId ?? targetId }];
}
