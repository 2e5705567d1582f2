/** The settings that the app and the functions share in development. */
export function getDevConfig({ host, ports, projectId }) {
    return {
        publicPagesUrl: `http://${host}:${ports.functions}/${projectId}/asia-east1/servePublicPages`,
        operatorName: "Spinward Example Ltd.",
        supportEmail: "support@spinward.example",
    };
}
