import { codeSchema, SIGN_IN_RETURN_URL } from "@spinward/domain";
import { Hono } from "hono";
import { html } from "hono/html";

import { renderPage } from "./renderPage.js";
import { renderStoreLinks } from "./renderStoreLinks.js";
import { getPageText } from "./text/getPageText.js";

const FORWARDED_PARAMETERS = ["code", "state", "error"];
const CODE_LINK_KINDS = ["battle", "invite", "tournament"];

/** The page looks no code up, so it reveals nothing about which codes exist. */
function renderCodeLink(context, kind, config) {
    const { success, data: code } = codeSchema.safeParse(context.req.param("code"));
    if (!success) {
        return context.notFound();
    }
    const text = getPageText(context);
    const { title, instructions } = text.codeLinks[kind];
    const body = html`<h1>${title}</h1>
        <section class="card">
            <p class="code">${code}</p>
            <a class="button" href="spinward://${kind}/${code}">${text.openApp}</a>
            <p class="muted">${instructions}</p>
        </section>
        ${renderStoreLinks(text.getApp, config)}`;
    context.header("X-Robots-Tag", "noindex");
    return renderPage(context, { publicPagesUrl: config.publicPagesUrl, title, body });
}

function redirectToApp(context) {
    const parameters = Object.entries(context.req.query()).filter(([name]) =>
        FORWARDED_PARAMETERS.includes(name),
    );
    context.header("Cache-Control", "no-store");
    return context.redirect(`${SIGN_IN_RETURN_URL}?${new URLSearchParams(parameters)}`);
}

function serveAppleAssociation(context, { appleTeamId, applicationId }) {
    if (!appleTeamId) {
        return context.notFound();
    }
    const components = [...CODE_LINK_KINDS, "bracket"].map((path) => ({ "/": `/${path}/*` }));
    return context.json({
        applinks: { details: [{ appIDs: [`${appleTeamId}.${applicationId}`], components }] },
    });
}

function serveAndroidAssociation(context, { androidCertificateFingerprints, applicationId }) {
    if (!androidCertificateFingerprints?.length) {
        return context.notFound();
    }
    return context.json([
        {
            relation: ["delegate_permission/common.handle_all_urls"],
            target: {
                namespace: "android_app",
                package_name: applicationId,
                sha256_cert_fingerprints: androidCertificateFingerprints,
            },
        },
    ]);
}

/** The routes that lead into the app: shared codes, the sign-in redirect and the two app-link files. */
export function createAppLinkRoutes({ getConfig }) {
    const routes = new Hono()
        .get("/sign-in-redirect", redirectToApp)
        .get("/.well-known/apple-app-site-association", (context) =>
            serveAppleAssociation(context, getConfig()),
        )
        .get("/.well-known/assetlinks.json", (context) => serveAndroidAssociation(context, getConfig()));
    for (const kind of CODE_LINK_KINDS) {
        routes.get(`/${kind}/:code`, (context) => renderCodeLink(context, kind, getConfig()));
    }
    return routes;
}
