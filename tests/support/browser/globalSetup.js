import { exportPreview, servePreview } from "../../../scripts/support/preview.js";
import { CONTEXT_OPTIONS } from "./browserOptions.js";

/** Serves a current export for the length of the run, unless `npm run dev` already serves the app. */
export default async function setUpPreview() {
    await exportPreview();
    if (!(await fetch(CONTEXT_OPTIONS.baseURL).catch(() => null))) {
        await servePreview();
    }
}
