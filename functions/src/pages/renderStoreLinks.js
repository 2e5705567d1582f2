import { html } from "hono/html";

/** Renders the links to the configured store listings, or nothing before the app is listed. */
export function renderStoreLinks(heading, { appStoreUrl, playStoreUrl }) {
    const listings = [
        { name: "App Store", url: appStoreUrl },
        { name: "Google Play", url: playStoreUrl },
    ].filter(({ url }) => url);
    return (
        listings.length > 0 &&
        html`<section class="card">
            <h2>${heading}</h2>
            <ul>
                ${listings.map(({ name, url }) => html`<li><a href="${url}">${name}</a></li>`)}
            </ul>
        </section>`
    );
}
