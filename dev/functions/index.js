import { initializeApp } from "firebase-admin/app";

import { createFunctions } from "../../functions/src/createFunctions.js";
import { createServerServices } from "../createServerServices.js";
import { benchmarkFloor } from "./benchmarkFloor.js";

initializeApp();

const functions = { ...createFunctions(createServerServices()), benchmarkFloor };

// The emulator loads this module with require(), which returns this export as the module itself.
export { functions as "module.exports" };
