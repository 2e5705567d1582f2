import { Hono } from "hono";
import { html } from "hono/html";

import { getPageLanguage, renderPage } from "./renderPage.js";
import { renderStoreLinks } from "./renderStoreLinks.js";
import { getPageText } from "./text/getPageText.js";

const PLACEHOLDER = /(\{\w+\})/;

function fillPlaceholders(text, { operatorName, supportEmail }) {
    const values = new Map([
        ["{operatorName}", operatorName],
        ["{supportEmail}", html`<a href="mailto:${supportEmail}">${supportEmail}</a>`],
    ]);
    return text.split(PLACEHOLDER).map((part) => values.get(part) ?? part);
}

function renderBlock(block, config) {
    return Array.isArray(block)
        ? html`<ul>
              ${block.map((item) => html`<li>${fillPlaceholders(item, config)}</li>`)}
          </ul>`
        : html`<p>${fillPlaceholders(block, config)}</p>`;
}

/** Responds with the article `name` of the page text. `appendix` is HTML that follows its sections. */
export function renderArticle(context, { config, name, appendix }) {
    const { title, introduction, sections } = getPageText(context)[name];
    const body = html`<h1>${title}</h1>
        <p class="muted">${fillPlaceholders(introduction, config)}</p>
        ${sections.map(
            ({ heading, content }) =>
                html`<section class="card">
                    <h2>${heading}</h2>
                    ${content.map((block) => renderBlock(block, config))}
                </section>`,
        )}
        ${appendix}`;
    return renderPage(context, { publicPagesUrl: config.publicPagesUrl, title, body });
}

/** The home page, the legal pages, support and the instructions for account deletion. */
export function createArticleRoutes({ getConfig }) {
    function renderWithDeletionLink(context, name) {
        const config = getConfig();
        const url = `${config.publicPagesUrl}/delete-account?lang=${getPageLanguage(context)}`;
        const appendix = html`<p><a href="${url}">${getPageText(context).deletionLink}</a></p>`;
        return renderArticle(context, { config, name, appendix });
    }

    return new Hono()
        .get("/", (context) => {
            const config = getConfig();
            const appendix = renderStoreLinks(getPageText(context).getApp, config);
            return renderArticle(context, { config, name: "home", appendix });
        })
        .get("/privacy", (context) => renderWithDeletionLink(context, "privacy"))
        .get("/support", (context) => renderWithDeletionLink(context, "support"))
        .get("/terms", (context) => renderArticle(context, { config: getConfig(), name: "terms" }))
        .get("/delete-account", (context) =>
            renderArticle(context, { config: getConfig(), name: "deletion" }),
        );
}
