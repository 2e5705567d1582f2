import { accountsArea } from "./accounts/index.js";
import { bracketsArea } from "./brackets/index.js";
import { challengesArea } from "./challenges/index.js";
import { commentsArea } from "./comments/index.js";
import { diamondsArea } from "./diamonds/index.js";
import { matchesArea } from "./matches/index.js";
import { mediaArea } from "./media/index.js";
import { moderationArea } from "./moderation/index.js";
import { notificationsArea } from "./notifications/index.js";
import { playersArea } from "./players/index.js";
import { postsArea } from "./posts/index.js";
import { tournamentsArea } from "./tournaments/index.js";

/**
 * The areas that hold users' data, in the order in which account deletion erases it. An area has
 * `createFunctions(services)`, and may have `runCleanup(now, services)` and `eraseUserData(userId, services)`.
 */
export const DATA_AREAS = [
    matchesArea,
    tournamentsArea,
    bracketsArea,
    commentsArea,
    challengesArea,
    postsArea,
    mediaArea,
    diamondsArea,
    moderationArea,
    notificationsArea,
    playersArea,
    accountsArea,
];
