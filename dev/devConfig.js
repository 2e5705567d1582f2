import { REGION } from "@spinward/domain";
import { PROJECT_ID } from "./ports.js";

export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: "fake-api-key" };

/** The settings that the app and the functions share in development. */
export function getDevConfig({ host, ports }) {
    return {
        publicPagesUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}/servePublicPages`,
        operatorName: "Spinward Example Ltd.",
        supportEmail: "support@spinward.example",
    };
}
