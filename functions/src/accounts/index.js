import { profileSetupSchema, providerCredentialSchema } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { defineCallable } from "../core/defineCallable.js";
import { deleteQueryResults } from "../core/deleteQueryResults.js";
import { createProfile } from "./createProfile.js";
import { signInWithProvider } from "./signInWithProvider.js";

export const accountsArea = {
    createFunctions: (services) => ({
        createProfile: defineCallable({ schema: profileSetupSchema, access: "signedIn" }, createProfile),
        signInWithProvider: defineCallable(
            { schema: providerCredentialSchema, access: "public", secrets: services.secrets.identity },
            (request) => signInWithProvider(request, services),
        ),
    }),

    eraseUserData: (userId) =>
        deleteQueryResults(getFirestore().collection("rateLimits").where("userId", "==", userId)),
};
