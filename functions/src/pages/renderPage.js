import { buildTopSvg } from "@spinward/domain";
import { accepts } from "hono/accepts";
import { html, raw } from "hono/html";

import { PAGE_STYLES } from "./pageStyles.js";

const SHELL_TEXT = {
    en: {
        otherLanguage: { code: "zh-TW", name: "繁體中文" },
        links: { privacy: "Privacy policy", terms: "Terms", support: "Support" },
        disclaimer: "Spinward is a player community tool and is not affiliated with any commercial brand.",
    },
    "zh-TW": {
        otherLanguage: { code: "en", name: "English" },
        links: { privacy: "隱私權政策", terms: "服務條款", support: "客服支援" },
        disclaimer: "Spinward 是玩家社群工具，與任何商業品牌均無關聯。",
    },
};

const LOGO = raw(buildTopSvg({ size: 32 }));

/** Returns "en" or "zh-TW", from the `lang` query parameter or else the browser's first language. */
export function getPageLanguage(context) {
    const languageTag =
        context.req.query("lang") ??
        accepts(context, {
            header: "Accept-Language",
            supports: [],
            default: "en",
            match: ([firstLanguage]) => firstLanguage?.type ?? "en",
        });
    return /^zh\b/i.test(languageTag) ? "zh-TW" : "en";
}

/**
 * Responds with a page in the shared shell. Set any other status first, with `context.status`.
 *
 * @param {object} context The Hono context.
 * @param {object} page
 * @param {string} page.publicPagesUrl Root URL of the pages, for the shell's links.
 * @param {string} page.title Plain text.
 * @param {object} page.body Result of the `html` tag, which escapes its values.
 * @param {object} [page.head] Further `html` for the head, such as a style element.
 * @param {boolean} [page.isWide] Uses the whole width of the window.
 */
export function renderPage(context, { publicPagesUrl, title, body, head, isWide = false }) {
    const language = getPageLanguage(context);
    const { otherLanguage, links, disclaimer } = SHELL_TEXT[language];
    context.header("Vary", "Accept-Language");
    return context.html(
        html`<!doctype html>
            <html lang="${language}">
                <head>
                    <meta charset="utf-8" />
                    <meta name="viewport" content="width=device-width, initial-scale=1" />
                    <meta name="theme-color" content="#12140e" />
                    <meta property="og:title" content="${title}" />
                    <meta property="og:site_name" content="Spinward" />
                    <title>${title} · Spinward</title>
                    <link rel="icon" href="data:," />
                    <style>
                        ${raw(PAGE_STYLES)}
                    </style>
                    ${head}
                </head>
                <body>
                    <div class="${isWide ? "page wide" : "page"}">
                        <header class="page-header">
                            <a class="brand" href="${publicPagesUrl}/?lang=${language}">${LOGO}Spinward</a>
                            <a href="?lang=${otherLanguage.code}" lang="${otherLanguage.code}"
                                >${otherLanguage.name}</a
                            >
                        </header>
                        <main>${body}</main>
                        <footer class="page-footer">
                            <nav>
                                ${Object.entries(links).map(
                                    ([path, label]) =>
                                        html`<a href="${publicPagesUrl}/${path}?lang=${language}"
                                            >${label}</a
                                        >`,
                                )}
                            </nav>
                            <p class="muted">${disclaimer}</p>
                        </footer>
                    </div>
                </body>
            </html>`,
    );
}
