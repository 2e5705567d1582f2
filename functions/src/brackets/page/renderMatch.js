import { html } from "hono/html";

function getPlaceholder(source, text) {
    if (source.type === "bye") {
        return text.bye;
    }
    return source.type === "winner" ? text.winnerOf(source.slot) : text.loserOf(source.slot);
}

function getSideClass(match, side) {
    if (match[`${side}Seed`] === null) {
        return "undecided";
    }
    if (match.status !== "finished") {
        return "";
    }
    return match.winner === side ? "winner" : "loser";
}

function renderSide(match, side, { text, followedSeed }) {
    const seed = match[`${side}Seed`];
    const isWinner = match.status === "finished" && match.winner === side;
    const score = match[`${side}Score`] ?? (isWinner ? text.walkover : null);
    const followedClass = seed !== null && seed === followedSeed ? "followed" : "";
    return html`<div class="side ${getSideClass(match, side)} ${followedClass}">
        <span class="seed">${seed}</span>
        <span class="name">${match[`${side}Name`] ?? getPlaceholder(match[`${side}Source`], text)}</span>
        ${isWinner && html`<span class="visually-hidden">${text.won}</span>`}
        ${score !== null && html`<span class="score">${String(score)}</span>`}
    </div>`;
}

/** Renders one match card. `view` is `{ text, followedSeed }`. */
export function renderMatch(match, view) {
    return html`<article class="match ${match.status}" aria-label="${match.slot}">
        <header>${match.slot}${match.status === "ready" && html`<b>${view.text.ready}</b>`}</header>
        <div class="sides">${renderSide(match, "a", view)}${renderSide(match, "b", view)}</div>
    </article>`;
}
