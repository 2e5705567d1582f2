import { randomUUID } from "node:crypto";
import { getFirestore } from "firebase-admin/firestore";
import { createServerServices } from "../../dev/createServerServices.js";
import { createFunctions } from "../../functions/src/createFunctions.js";

/** Applies the JSON encoding of the callable protocol, so a test cannot pass what a phone cannot. */
function copyThroughJson(value) {
    return JSON.parse(JSON.stringify(value ?? null, (key, item) => item ?? null));
}

/** Returns the wildcard values of a trigger's path pattern, or null when `path` does not match it. */
function matchPathPattern(pattern, path) {
    const match = new RegExp(`^${pattern.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(path);
    return match && { ...match.groups };
}

function getDataByEventType(before, after) {
    if (!before.exists) {
        return { written: { before, after }, created: after };
    }
    if (!after.exists) {
        return { written: { before, after }, deleted: before };
    }
    return { written: { before, after }, updated: { before, after } };
}

function listTriggerCalls(functions, before, after) {
    const path = after.ref.path;
    const dataByEventType = getDataByEventType(before, after);
    const event = { id: randomUUID(), time: new Date().toISOString(), document: path };
    return Object.values(functions).flatMap((cloudFunction) => {
        const trigger = cloudFunction.__endpoint.eventTrigger;
        const pattern = trigger?.eventFilterPathPatterns?.document;
        const params = pattern && matchPathPattern(pattern, path);
        const data = params && dataByEventType[/\.v1\.(\w+)/.exec(trigger.eventType)[1]];
        return data ? [() => cloudFunction.run({ ...event, params, data })] : [];
    });
}

/** Runs the real functions in this process, with the dev stand-ins except for `serviceOverrides`. */
export function createBackend(serviceOverrides = {}) {
    const services = { ...createServerServices(), ...serviceOverrides };
    const functions = createFunctions(services);

    /** Calls a callable as `player` (`{ userId, email }`), or signed out when `player` is null. */
    async function callAs(player, functionName, data = {}) {
        const auth = player && {
            uid: player.userId,
            token: { email: player.email, firebase: { sign_in_provider: "password" }, ...player.claims },
        };
        const request = {
            data: copyThroughJson(data),
            auth: auth ?? undefined,
            rawRequest: { ip: "127.0.0.1", headers: {} },
        };
        return copyThroughJson(await functions[functionName].run(request));
    }

    /**
     * Runs `write(reference)` on the document at `path`, then every trigger that the change matches.
     * Returns `redeliverEvent`, which runs the same triggers with the same event again.
     */
    async function writeWithTriggers(path, write) {
        const reference = getFirestore().doc(path);
        const before = await reference.get();
        await write(reference);
        const triggerCalls = listTriggerCalls(functions, before, await reference.get());
        const deliverEvent = () => Promise.all(triggerCalls.map((runTrigger) => runTrigger()));
        await deliverEvent();
        return { redeliverEvent: deliverEvent };
    }

    return { services, functions, callAs, writeWithTriggers };
}
