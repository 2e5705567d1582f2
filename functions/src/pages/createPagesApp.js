import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";

import { createBracketPageRoutes } from "../brackets/pageRoutes.js";
import { createAppLinkRoutes } from "./appLinkRoutes.js";
import { createArticleRoutes, renderArticle } from "./articleRoutes.js";

/** Builds the Hono app of every page that opens without the app. */
export function createPagesApp(services) {
    return new Hono({ strict: false })
        .use(secureHeaders())
        .route("/", createArticleRoutes(services))
        .route("/", createAppLinkRoutes(services))
        .route("/", createBracketPageRoutes(services))
        .notFound((context) => {
            context.status(404);
            return renderArticle(context, { config: services.getConfig(), name: "notFound" });
        });
}
