const REFRESH_INTERVAL_MS = 5000;

/**
 * Fetches the page again and replaces the regions that changed, so scroll positions and the player picker stay.
 * An unchanged page costs a 304 response.
 */
export const REFRESH_SCRIPT = `
async function refreshPage() {
    const response = await fetch(location.href, { cache: "no-cache", signal: AbortSignal.timeout(20000) });
    if (response.status === 404) return location.reload();
    if (!response.ok) throw new Error("Refresh failed with status " + response.status);
    const latestPage = new DOMParser().parseFromString(await response.text(), "text/html");
    for (const region of document.querySelectorAll("[data-live]")) {
        const latestRegion = latestPage.getElementById(region.id);
        if (latestRegion.innerHTML !== region.innerHTML) region.replaceChildren(...latestRegion.childNodes);
    }
}
async function pollPage() {
    if (!document.hidden) {
        const isConnected = await refreshPage().then(() => true, () => false);
        document.body.classList.toggle("disconnected", !isConnected);
    }
    setTimeout(pollPage, ${REFRESH_INTERVAL_MS});
}
setTimeout(pollPage, ${REFRESH_INTERVAL_MS});
`;

export const BRACKET_STYLES = `
.overview { max-width: 688px; }
.subtitle { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 16px; margin: 0; font-size: 14px; }
.subtitle a { line-height: 44px; }
section > h2 { margin: 28px 0 12px; font-size: 22px; }
progress { display: block; width: 100%; height: 8px; margin: 8px 0; border: 0; appearance: none; }
progress::-webkit-progress-bar { border-radius: 4px; background: var(--divider); }
progress::-webkit-progress-value { border-radius: 4px; background: linear-gradient(90deg, var(--primary), var(--tertiary)); }
progress::-moz-progress-bar { background: var(--primary); }
.connection { margin: 0; font-size: 14px; }
.connection .offline, .disconnected .connection .online { display: none; }
.disconnected .connection .offline { display: inline; color: var(--gold); }
.champion { border-color: var(--gold); text-align: center; }
.champion p { margin: 0; color: var(--gold); font-weight: 700; }
.champion strong { font-size: 32px; line-height: 1.2; }
.links { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px; }
.links a, .follow button, .follow select {
    display: inline-flex; align-items: center; min-height: 44px; padding: 0 16px; border: 1px solid #ffffff24;
    border-radius: 22px; background: var(--surface); color: var(--text); font: inherit; font-weight: 600; text-decoration: none;
}
.follow { display: grid; grid-template-columns: minmax(0, 1fr) auto; gap: 8px; }
.follow label { grid-column: 1 / -1; font-weight: 700; }
.follow select { width: 100%; }
.follow button { background: var(--primary); color: var(--on-primary); }
#player:not(:empty) h2 { margin: 16px 0 0; }
.match-list { display: grid; grid-template-columns: repeat(auto-fill, minmax(156px, 1fr)); gap: 8px 12px; }
.rounds { display: flex; margin: 0 -16px; padding: 0 16px; overflow-x: auto; }
.round { display: flex; flex: 0 0 188px; flex-direction: column; min-width: 0; }
.round h3 { margin: 0 0 4px; color: var(--text-secondary); font-size: 14px; }
.cell { position: relative; display: flex; flex: 1; align-items: center; padding: 0 24px 20px 0; }
.round:not(:last-child) .cell::after, .round + .round .cell::before {
    content: ""; position: absolute; top: 50%; width: 12px; border: 0 solid var(--outline); border-top-width: 1px;
}
.round + .round .cell::before { left: -12px; }
.round:not(:last-child) .cell::after { right: 12px; }
.round.merging .cell:nth-of-type(odd)::after { height: 50%; border-right-width: 1px; border-top-right-radius: 6px; }
.round.merging .cell:nth-of-type(even)::after { top: 0; height: 50%; border-width: 0 1px 1px 0; border-bottom-right-radius: 6px; }
.match { flex: 1; min-width: 0; font-size: 14px; }
.match header { display: flex; justify-content: space-between; color: var(--text-secondary); font: 700 12px/20px ui-monospace, monospace; }
.match header b { color: var(--primary); text-transform: uppercase; }
.sides { overflow: hidden; border: 1px solid #ffffff24; border-radius: 12px; background: var(--surface); }
.ready .sides { border-color: var(--primary); }
.bye .sides { background: none; }
.side { display: flex; min-height: 34px; line-height: 34px; }
.side + .side { border-top: 1px solid #ffffff14; }
.side.followed { background: var(--primary-container); color: var(--on-primary-container); }
.seed { flex: 0 0 30px; color: var(--text-secondary); font-size: 12px; text-align: center; }
.name { flex: 1; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.score { min-width: 32px; padding: 0 4px; font-weight: 700; text-align: center; white-space: nowrap; }
.side.winner { font-weight: 700; }
.side.winner .score { background: var(--primary); color: var(--on-primary); }
.side.loser, .side.undecided { color: #a6a99b; }
.placements { max-width: 688px; margin: 0; padding: 8px 20px; list-style: none; }
.placements li { display: flex; gap: 12px; margin: 0; padding: 6px 0; }
.placements b { flex: 0 0 32px; color: var(--primary); }
.visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
`;
