import { BRACKET_SECTIONS, getBracketPlayerProgress } from "@spinward/domain";
import { html } from "hono/html";

import { renderMatch } from "./renderMatch.js";

function renderSummary({ bracket, state, text }) {
    const champion = state.placements.find((placement) => placement.rank === 1);
    const progress = text.progress(state.playedCount, state.matchCount);
    return html`<h1>${bracket.title}</h1>
        <p class="subtitle">
            <span class="muted">${text.summary(bracket.playerNames.length)}</span>
            <a href="spinward://bracket/${bracket.shareSlug}">${text.openInApp}</a>
        </p>
        ${
            champion &&
            html`<div class="card champion">
                <p>${text.champion}</p>
                <strong>${champion.name}</strong>
            </div>`
        }
        <div class="card">
            <strong>${progress}</strong>
            <progress
                value="${state.playedCount}"
                max="${state.matchCount}"
                aria-label="${progress}"
            ></progress>
            <p class="connection muted">
                <span class="online">${text.live}</span><span class="offline">${text.reconnecting}</span>
            </p>
        </div>`;
}

function renderPlayerOptions({ bracket, text, followedSeed }) {
    const options = bracket.playerNames.map((name, index) => {
        const seed = index + 1;
        return seed === followedSeed
            ? html`<option value="${seed}" selected>${seed}. ${name}</option>`
            : html`<option value="${seed}">${seed}. ${name}</option>`;
    });
    return html`<option value="">${text.followNobody}</option>
        ${options}`;
}

function renderFollowedPlayer(view) {
    const { bracket, state, text, followedSeed } = view;
    const { winCount, lossCount, nextMatch, rank } = getBracketPlayerProgress(state, followedSeed);
    return html`<h2>${bracket.playerNames[followedSeed - 1]}</h2>
        <p class="muted">
            ${text.record(winCount, lossCount)} · ${nextMatch ? text.nextMatch : text.finishedAtRank(rank)}
        </p>
        ${nextMatch && renderMatch(nextMatch, view)}`;
}

function renderReadyMatches(view) {
    return html`<h2>${view.text.readyNow}</h2>
        <div class="match-list">${view.state.readyMatches.map((match) => renderMatch(match, view))}</div>`;
}

function renderPlacements({ state, text }) {
    return html`<h2>${text.placements}</h2>
        <ol class="card placements">
            ${state.placements.map(({ rank, name }) => html`<li><b>${rank}</b><span>${name}</span></li>`)}
        </ol>`;
}

function renderSection(section, view) {
    const rounds = view.state.rounds.filter((round) => round.section === section);
    const columns = rounds.map(({ stage, number, matches }, index) => {
        const isMerging = rounds[index + 1]?.matches.length < matches.length;
        return html`<div class="${isMerging ? "round merging" : "round"}">
            <h3>${view.text.stages[stage](number)}</h3>
            ${matches.map((match) => html`<div class="cell">${renderMatch(match, view)}</div>`)}
        </div>`;
    });
    const title = view.text.sections[section];
    return html`<section id="${section}">
        <h2>${title}</h2>
        <div class="rounds" id="${section}-rounds" role="group" aria-label="${title}" tabindex="0" data-live>
            ${columns}
        </div>
    </section>`;
}

/**
 * Renders the read-only bracket. The refresh script replaces the content of each `data-live` element.
 *
 * @param {object} view `{ bracket, state, text, language, followedSeed }`; `state` comes from describeBracket.
 */
export function renderBracketBody(view) {
    const { state, text, language, followedSeed } = view;
    return html`<div class="overview">
            <div id="summary" data-live>${renderSummary(view)}</div>
            <div class="card">
                <form class="follow">
                    <label for="followed-seed">${text.followLabel}</label>
                    <select id="followed-seed" name="player">
                        ${renderPlayerOptions(view)}
                    </select>
                    <input type="hidden" name="lang" value="${language}" />
                    <button>${text.followAction}</button>
                </form>
                <div id="player" data-live>${followedSeed !== null && renderFollowedPlayer(view)}</div>
            </div>
            <nav class="links">
                ${BRACKET_SECTIONS.map((section) => html`<a href="#${section}">${text.sections[section]}</a>`)}
            </nav>
        </div>
        <section id="ready" data-live>${state.readyMatches.length > 0 && renderReadyMatches(view)}</section>
        <section id="placements" data-live>${state.placements.length > 0 && renderPlacements(view)}</section>
        ${BRACKET_SECTIONS.map((section) => renderSection(section, view))}`;
}
