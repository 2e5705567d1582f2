import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";

/** Builds the Hono app of every page that opens without the app. */
export function createPagesApp() {
    return new Hono({ strict: false }).use(secureHeaders());
}
