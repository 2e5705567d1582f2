import { writeTitles } from "../../functions/src/core/writeTitles.js";
import { createServerServices } from "../createServerServices.js";
import { seedBrackets } from "./brackets.js";
import { seedChallenges } from "./challenges.js";
import { seedDiamonds } from "./diamonds.js";
import { seedMatches } from "./matches.js";
import { seedModeration } from "./moderation.js";
import { seedPlayers } from "./players.js";
import { seedPosts } from "./posts.js";
import { seedTournaments } from "./tournaments.js";

// Later steps may refer to the documents of earlier ones.
const SEED_STEPS = [
    seedChallenges,
    seedDiamonds,
    seedPosts,
    seedTournaments,
    seedMatches,
    seedBrackets,
    seedModeration,
];

/** Fills empty emulators with the sample scene. The caller initialises the Admin SDK. */
export async function seedScene() {
    await writeTitles();
    const context = { players: await seedPlayers(), now: Date.now(), services: createServerServices() };
    for (const seedStep of SEED_STEPS) {
        await seedStep(context);
    }
}
