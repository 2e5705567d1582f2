import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { getUserStorageKey } from "../../services/userStorage.js";
import { waitForPaint } from "../../utils/waitForPaint.js";
import { callFunction } from "../core/callFunction.js";
import { createScoreQueue } from "./createScoreQueue.js";

// Other failures, such as a server fault or a token that could not be refreshed, must not discard a score.
const PERMANENT_REASONS = ["match-not-found", "invalid-request"];

async function submitOperations(firebase, request) {
    // Preparing the request would delay the frame that shows the tap.
    await waitForPaint();
    try {
        return await callFunction(firebase, "submitScoreOperations", request);
    } catch (error) {
        if (error.params?.match || PERMANENT_REASONS.includes(error.reason)) {
            return { match: error.params.match, rejectionReason: error.reason };
        }
        throw error;
    }
}

/** Creates a user's score queue on AsyncStorage and the `submitScoreOperations` callable. */
export function connectScoreQueue(firebase, userId) {
    const storageKey = getUserStorageKey(userId, "scoreQueue");
    return createScoreQueue({
        storage: {
            load: async () => JSON.parse(await AsyncStorage.getItem(storageKey)),
            save: (state) => AsyncStorage.setItem(storageKey, JSON.stringify(state)),
        },
        submitOperations: (request) => submitOperations(firebase, request),
        createOperationId: randomUUID,
    });
}
