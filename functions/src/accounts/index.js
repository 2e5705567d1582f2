import { profileSetupSchema } from "@spinward/domain";

import { defineCallable } from "../core/defineCallable.js";
import { createProfile } from "./createProfile.js";

export const accountsArea = {
    createFunctions: () => ({
        createProfile: defineCallable({ schema: profileSetupSchema, access: "signedIn" }, createProfile),
    }),
};
