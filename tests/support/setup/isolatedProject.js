import { deleteApp } from "firebase-admin/app";
import { connectAdminSdk } from "../../../dev/connectAdminSdk.js";
import { clearProject } from "../emulatorData.js";
import { getTestProjectId } from "../projectIds.js";

// A project per test file keeps other files' documents and the emulator's triggers out of it.
const adminApp = connectAdminSdk(getTestProjectId(expect.getState().testPath));

// The functions log each refusal, which would bury the results. Warnings and errors still print.
console.info = () => {};

beforeAll(clearProject);
afterAll(() => deleteApp(adminApp));
