import { MINUTE_MS } from "@spinward/domain";
import { signOut } from "firebase/auth";

import { useServices } from "../context/services.js";
import { clearStoredReceipts } from "../services/receiptStorage.js";
import { useAction, useCallable } from "./core/actions.js";
import { callFunction } from "./core/callFunction.js";
import { updateOwnedDocument } from "./core/ownedWrites.js";

const DELETION_TIMEOUT_MS = 2 * MINUTE_MS;

export function useCreateProfile() {
    return useCallable("createProfile");
}

export function useUpdateProfile() {
    return useAction((fields, { firebase, userId }) =>
        updateOwnedDocument(firebase, `users/${userId}`, fields),
    );
}

/**
 * Deletes the account and signs out. The session usually ends first, on the tombstone, and unmounts the screen,
 * so `onSuccess` belongs in the options of this hook and not in those of `mutate`.
 */
export function useDeleteAccount(options) {
    const { keychain } = useServices();
    return useAction(async (payload, { firebase, userId }) => {
        await callFunction(firebase, "deleteAccount", payload, { timeoutMs: DELETION_TIMEOUT_MS });
        await clearStoredReceipts(keychain, userId);
        // Another user may have signed in while the server was erasing this one.
        if (firebase.auth.currentUser?.uid === userId) {
            await signOut(firebase.auth);
        }
    }, options);
}
