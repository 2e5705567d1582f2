import { REGION } from "@spinward/domain";
import { LOOPBACK_HOST, ports } from "../../dev/environment.js";
import { PROJECT_ID } from "../../dev/ports.js";

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;

const idTokensByUserId = new Map();

export function getFunctionUrl(functionName) {
    return `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/${REGION}/${functionName}`;
}

async function postJson(url, body, headers) {
    const response = await fetch(url, {
        method: "POST",
        // A busy emulator can close an idle connection just as the next request reuses it.
        headers: { "Content-Type": "application/json", Connection: "close", ...headers },
        body: JSON.stringify(body),
    });
    if (!response.headers.get("Content-Type")?.includes("json")) {
        throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`);
    }
    const { error, ...payload } = await response.json();
    if (error) {
        const message = `POST ${url} returned ${response.status}: ${JSON.stringify(error)}`;
        throw Object.assign(new Error(message), { status: error.status, details: error.details });
    }
    return payload;
}

/** Signs `player` in once and returns the same ID token afterwards, also after account deletion. */
export async function getIdToken({ userId, email, password }) {
    if (!idTokensByUserId.has(userId)) {
        const { idToken } = await postJson(SIGN_IN_URL, { email, password, returnSecureToken: true });
        idTokensByUserId.set(userId, idToken);
    }
    return idTokensByUserId.get(userId);
}

/** Calls a callable through the Functions emulator as `player`, or signed out when `player` is null. */
export async function callOverHttp(player, functionName, data = {}) {
    const headers = player ? { Authorization: `Bearer ${await getIdToken(player)}` } : {};
    const { result } = await postJson(getFunctionUrl(functionName), { data }, headers);
    return result;
}

/** The emulator takes one request at a time, so an answer means that the triggers queued before it have run. */
export async function waitForQueuedTriggers() {
    await callOverHttp(null, "benchmarkFloor");
}
