const REQUIRED_VARIABLE_NAMES = [
    "APPLICATION_ID",
    "FIREBASE_API_KEY",
    "FIREBASE_PROJECT_ID",
    "PUBLIC_PAGES_URL",
    "SUPPORT_EMAIL",
];
const OPTIONAL_VARIABLE_NAMES = ["GOOGLE_CLIENT_ID", "LINE_CHANNEL_ID"];
const HTTPS_ORIGIN = /^https:\/\/[^/?#\s]+\/?$/;

/** Returns the variables that the app uses, and nothing else of the build's environment. */
export function pickAppVariables(environment) {
    return Object.fromEntries(
        [...REQUIRED_VARIABLE_NAMES, ...OPTIONAL_VARIABLE_NAMES].map((name) => [
            name,
            environment[name]?.trim() ?? "",
        ]),
    );
}

/** Builds the `config` service, or throws an error that names each missing variable. */
export function parseAppConfig(variables) {
    const missingNames = REQUIRED_VARIABLE_NAMES.filter((name) => !variables[name]);
    if (missingNames.length > 0) {
        throw new Error(`Missing environment variables: ${missingNames.join(", ")}. See .env.example.`);
    }
    // Phones fetch the app-link files from the root of the host.
    if (!HTTPS_ORIGIN.test(variables.PUBLIC_PAGES_URL)) {
        throw new Error(
            `PUBLIC_PAGES_URL must be an HTTPS address without a path, not "${variables.PUBLIC_PAGES_URL}".`,
        );
    }
    return {
        firebase: { apiKey: variables.FIREBASE_API_KEY, projectId: variables.FIREBASE_PROJECT_ID },
        publicPagesUrl: variables.PUBLIC_PAGES_URL.replace(/\/$/, ""),
        supportEmail: variables.SUPPORT_EMAIL,
        googleClientId: variables.GOOGLE_CLIENT_ID,
        lineChannelId: variables.LINE_CHANNEL_ID,
    };
}
