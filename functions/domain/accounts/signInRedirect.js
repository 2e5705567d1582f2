/** The HTTPS redirect registered with LINE and Google, which accept no custom scheme. */
export function getSignInRedirectUrl(publicPagesUrl) {
    return `${publicPagesUrl}/sign-in-redirect`;
}

/** The only address to which that redirect forwards a provider's answer. */
export const SIGN_IN_RETURN_URL = "spinward://sign-in-return";
