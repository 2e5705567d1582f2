import { REGION } from "@spinward/domain";
import { getRequestListener } from "@hono/node-server";
import { onRequest } from "firebase-functions/https";

import { createPagesApp } from "./createPagesApp.js";

export const pagesArea = {
    createFunctions: (services) => ({
        servePublicPages: onRequest(
            { region: REGION, invoker: "public" },
            getRequestListener(createPagesApp(services).fetch, { overrideGlobalObjects: false }),
        ),
    }),
};
