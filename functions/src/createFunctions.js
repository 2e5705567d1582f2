import { emptyRequestSchema, REGION } from "@spinward/domain";
import { onSchedule } from "firebase-functions/scheduler";

import { AREAS } from "./areas.js";
import { defineCallable } from "./core/defineCallable.js";
import { runScheduledCleanup } from "./runScheduledCleanup.js";

/** Builds every deployed function, by name, on the given services. The entry point initialises the Admin SDK. */
export function createFunctions(services) {
    const scheduledCleanup = onSchedule(
        {
            region: REGION,
            schedule: "every 5 minutes",
            timeoutSeconds: 300,
            secrets: [...services.secrets.media, ...services.secrets.identity, ...services.secrets.billing],
        },
        () => runScheduledCleanup(Date.now(), services),
    );
    // Every callable returns serverTime; this one exists so that the app can ask at launch.
    const getServerTime = defineCallable({ schema: emptyRequestSchema, access: "signedIn" }, () => ({}));
    return Object.assign(
        { scheduledCleanup, getServerTime },
        ...AREAS.map((area) => area.createFunctions(services)),
    );
}
