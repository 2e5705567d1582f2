import { MINUTE_MS, SECOND_MS } from "../common/index.js";

export const TARGET_POINT_OPTIONS = [3, 4, 5, 6, 7];
export const DEFAULT_TARGET_POINTS = 4;

export const MATCH_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const STAKING_TIMEOUT_MS = 10 * MINUTE_MS;
export const LIVE_MATCH_TIMEOUT_MS = 30 * MINUTE_MS;
export const LIVE_MATCH_WARNING_MS = 20 * MINUTE_MS;

export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
/** Allows one lost heartbeat. */
export const HEARTBEAT_TIMEOUT_MS = 25 * SECOND_MS;

/** Bounds the size of the match document, which holds the operation log. */
export const MAX_SCORE_OPERATION_COUNT = 500;
