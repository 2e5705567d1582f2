import { test } from "../support/browser/fixtures.js";
import { resetToSeedData } from "../support/resetToSeedData.js";

test("the main project holds only the seed data", () => resetToSeedData());
