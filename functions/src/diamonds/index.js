import { receiptSchema } from "@spinward/domain";

import { defineCallable } from "../core/defineCallable.js";
import { deleteQueryResults } from "../core/deleteQueryResults.js";
import { updateQueryResults } from "../core/updateQueryResults.js";
import { getLedgerCollection } from "./ledger.js";
import { redeemReceipt } from "./redeemReceipt.js";
import { refundExpiredCharges } from "./refundDiamonds.js";
import { consumeCreditedPurchases, getPurchaseCollection } from "./storePurchases.js";

export const diamondsArea = {
    createFunctions: (services) => ({
        // A suspended user who has paid is still credited.
        redeemReceipt: defineCallable(
            { schema: receiptSchema, access: "profile", secrets: services.secrets.billing },
            (request) => redeemReceipt(request, services),
        ),
    }),

    async runCleanup(now, { receiptValidator }) {
        await refundExpiredCharges(now);
        await consumeCreditedPurchases(now, receiptValidator);
    },

    async eraseUserData(userId) {
        await deleteQueryResults(getLedgerCollection().where("userId", "==", userId));
        await updateQueryResults(getPurchaseCollection().where("userId", "==", userId), { userId: null });
    },
};
