import { seedScene } from "../../dev/seed/index.js";
import { test } from "../support/browser/fixtures.js";
import { clearProject } from "../support/emulatorData.js";

test("the main project holds only the seed data", async () => {
    await clearProject();
    await seedScene();
});
