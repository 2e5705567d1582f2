import {
    bracketPasswordRequestSchema,
    createBracketSchema,
    REGION,
    updatePlayerNamesSchema,
} from "@spinward/domain";
import { onDocumentDeleted } from "firebase-functions/firestore";

import { defineCallable } from "../core/defineCallable.js";
import { createBracket } from "./createBracket.js";
import { deleteBracketContent, eraseUserData } from "./deletion.js";
import { changeBracketPassword, unlockBracket } from "./editAccess.js";
import { updatePlayerNames } from "./updatePlayerNames.js";

export const bracketsArea = {
    createFunctions: () => ({
        createBracket: defineCallable({ schema: createBracketSchema }, createBracket),
        updatePlayerNames: defineCallable({ schema: updatePlayerNamesSchema }, updatePlayerNames),
        unlockBracket: defineCallable({ schema: bracketPasswordRequestSchema }, unlockBracket),
        changeBracketPassword: defineCallable(
            { schema: bracketPasswordRequestSchema },
            changeBracketPassword,
        ),
        cascadeBracketDeletion: onDocumentDeleted(
            { region: REGION, document: "brackets/{shareSlug}", retry: true },
            (event) => deleteBracketContent(event.params.shareSlug),
        ),
    }),
    eraseUserData,
};
