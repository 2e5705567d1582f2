import { createHash } from "node:crypto";

import { describeBracket, identifierSchema, parseSnapshot } from "@spinward/domain";
import { Hono } from "hono";
import { compress } from "hono/compress";
import { etag } from "hono/etag";
import { html, raw } from "hono/html";

import { getPageLanguage, renderPage } from "../pages/renderPage.js";
import { createResultLogReader } from "./page/createResultLogReader.js";
import { BRACKET_STYLES, REFRESH_SCRIPT } from "./page/pageAssets.js";
import { BRACKET_PAGE_TEXT } from "./page/pageText.js";
import { renderBracketBody } from "./page/renderBracketBody.js";
import { getBracketReference } from "./references.js";

const CONTENT_SECURITY_POLICY = [
    "default-src 'none'",
    `script-src 'sha256-${createHash("sha256").update(REFRESH_SCRIPT).digest("base64")}'`,
    "style-src 'unsafe-inline'",
    "img-src data:",
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
].join("; ");

// The slug is the secret that gives read access, so search engines must not list the page.
const BRACKET_HEAD = raw(
    `<meta name="robots" content="noindex"><style>${BRACKET_STYLES}</style><script>${REFRESH_SCRIPT}</script>` +
        `<noscript><meta http-equiv="refresh" content="30"></noscript>`,
);

async function readBracket(shareSlug) {
    const isValidSlug = identifierSchema.safeParse(shareSlug).success;
    return isValidSlug ? parseSnapshot(await getBracketReference(shareSlug).get()) : null;
}

function parseFollowedSeed(queryValue, playerCount) {
    const seed = Number(queryValue);
    return Number.isInteger(seed) && seed >= 1 && seed <= playerCount ? seed : null;
}

/** Builds the Hono app of the read-only bracket page. */
export function createBracketPageRoutes(services) {
    const readResultLog = createResultLogReader();

    return new Hono().get("/bracket/:shareSlug", compress(), etag(), async (context) => {
        const language = getPageLanguage(context);
        const text = BRACKET_PAGE_TEXT[language];
        const { publicPagesUrl } = services.getConfig();
        context.header("Content-Security-Policy", CONTENT_SECURITY_POLICY);
        context.header("Cache-Control", "private, no-cache");

        const bracket = await readBracket(context.req.param("shareSlug"));
        if (!bracket) {
            context.status(404);
            const body = html`<h1>${text.notFoundTitle}</h1>
                <p class="muted">${text.notFoundMessage}</p>`;
            return renderPage(context, { publicPagesUrl, title: text.notFoundTitle, body });
        }

        const state = describeBracket(bracket.playerNames, await readResultLog(bracket));
        const followedSeed = parseFollowedSeed(context.req.query("player"), bracket.playerNames.length);
        return renderPage(context, {
            publicPagesUrl,
            title: bracket.title,
            head: BRACKET_HEAD,
            body: renderBracketBody({ bracket, state, text, language, followedSeed }),
            isWide: true,
        });
    });
}
