import { REGION } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";

/** The least that a writing callable does: one transaction on one document. Benchmarks compare with it. */
export const benchmarkFloor = onCall({ region: REGION }, () =>
    getFirestore().runTransaction(async (transaction) => {
        const reference = getFirestore().doc("benchmarks/floor");
        const callCount = ((await transaction.get(reference)).get("callCount") ?? 0) + 1;
        transaction.set(reference, { callCount });
        return { callCount };
    }),
);
