import { initializeApp } from "firebase-admin/app";
import { setGlobalOptions } from "firebase-functions/options";

import { createIdentityProviders } from "./src/accounts/providers/createIdentityProviders.js";
import { createFunctions } from "./src/createFunctions.js";
import { createReceiptValidator } from "./src/diamonds/createReceiptValidator.js";
import { createHttpMediaStorage } from "./src/media/createHttpMediaStorage.js";
import { createPushService } from "./src/notifications/pushService.js";
import {
    getBillingSettings,
    getConfig,
    getIdentitySettings,
    getMediaSettings,
    SECRETS,
} from "./src/parameters.js";

initializeApp();

// Bounds the bill under a flood of requests. One instance serves 80 requests at once.
setGlobalOptions({ maxInstances: 10 });

export const {
    acceptChallenge,
    cascadeBracketDeletion,
    changeBracketPassword,
    claimStarCoins,
    confirmStakes,
    createBracket,
    createMatch,
    createProfile,
    deleteAccount,
    deletePostComments,
    deleteRemovedPostImages,
    deleteRemovedPoster,
    deleteTournamentDraft,
    expireMatch,
    filterBracketEdit,
    filterPostEdit,
    filterProfileEdit,
    filterTournamentEdit,
    finishTournament,
    getServerTime,
    handleChallengeWrite,
    handleCommentWrite,
    joinMatch,
    joinTournament,
    leaveMatch,
    leaveTournament,
    liftSuspension,
    listModerationQueue,
    publishPost,
    publishTournament,
    redeemInviteCode,
    redeemReceipt,
    removeEntrant,
    removeImage,
    resolveReport,
    retractStake,
    saveTournamentDraft,
    scheduledCleanup,
    servePublicPages,
    setTargetPoints,
    signInWithProvider,
    startMatch,
    submitReport,
    submitScoreOperations,
    unlockBracket,
    updatePlayerNames,
    uploadImage,
    withdrawFromChallenge,
} = createFunctions({
    mediaStorage: createHttpMediaStorage(getMediaSettings),
    receiptValidator: createReceiptValidator(getBillingSettings),
    pushService: createPushService(),
    identityProviders: createIdentityProviders({ getSettings: getIdentitySettings }),
    getConfig,
    secrets: SECRETS,
});
