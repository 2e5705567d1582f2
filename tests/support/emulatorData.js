import { LOOPBACK_HOST, ports } from "../../dev/environment.js";

async function requestEmulator(method, port, path) {
    const url = `http://${LOOPBACK_HOST}:${port}${path}`;
    const response = await fetch(url, { method, headers: { Authorization: "Bearer owner" } }).catch(
        (cause) => {
            throw new Error(`No emulator on port ${port}. Start the emulators: npm run emulators`, { cause });
        },
    );
    if (!response.ok) {
        throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
    }
    return response;
}

function getProjectPath() {
    return `/emulator/v1/projects/${process.env.GCLOUD_PROJECT}`;
}

export async function clearAccounts() {
    await requestEmulator("DELETE", ports.auth, `${getProjectPath()}/accounts`);
}

/** Deletes every document and account of the project that `connectAdminSdk` selected. */
export async function clearProject() {
    await requestEmulator("DELETE", ports.firestore, `${getProjectPath()}/databases/(default)/documents`);
    await clearAccounts();
}

/** Runs `action` while the Functions emulator drops Firestore events, for bulk writes. */
export async function runWithoutTriggers(action) {
    await requestEmulator("PUT", ports.hub, "/functions/disableBackgroundTriggers");
    try {
        return await action();
    } finally {
        await requestEmulator("PUT", ports.hub, "/functions/enableBackgroundTriggers");
    }
}

/** Returns the composite and collection-group indexes that the project's queries have needed. */
export async function readIndexUsage(projectId) {
    const path = `/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`;
    const { reports = [] } = await (await requestEmulator("GET", ports.firestore, path)).json();
    return reports;
}
