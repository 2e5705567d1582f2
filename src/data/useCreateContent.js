import { randomUUID } from "expo-crypto";
import { serverTimestamp } from "firebase/firestore";
import { useRef } from "react";

import { useAction } from "./core/actions.js";
import { createOwnedDocument } from "./core/ownedWrites.js";

/**
 * An action that adds `buildDocument(values, userId)` to a collection. A retry with the same values reuses the
 * document ID, so a write whose response was lost is not stored twice. `options` go to useAction.
 */
export function useCreateContent({ collectionPath, buildDocument, ...options }) {
    const attemptRef = useRef(null);
    return useAction(async (values, { firebase, userId }) => {
        const serializedValues = JSON.stringify(values);
        if (attemptRef.current?.serializedValues !== serializedValues) {
            attemptRef.current = { serializedValues, id: randomUUID() };
        }
        const fields = { ...buildDocument(values, userId), createdAt: serverTimestamp() };
        await createOwnedDocument(firebase, `${collectionPath}/${attemptRef.current.id}`, fields);
        attemptRef.current = null;
    }, options);
}
