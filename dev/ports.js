export const PROJECT_ID = "demo-spinward";

// The ports differ modulo 50, so two offsets that are multiples of 50 never share a port.
const BASE_PORTS = {
    auth: 9099,
    firestore: 8080,
    functions: 5001,
    media: 9195,
    preview: 8081,
    hub: 4400,
    logging: 4503,
    firestoreWebsocket: 9152,
    eventarc: 9298,
    tasks: 9497,
    inspector: 9229,
};

export function getPorts(offset) {
    return Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset]));
}

/** Derives the offset from the port that served the app, so one bundle works at every offset. */
export function getPortsForPreviewPort(previewPort) {
    return getPorts(previewPort - BASE_PORTS.preview);
}
