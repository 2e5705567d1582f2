import { randomUUID } from "node:crypto";
import { deleteApp } from "firebase-admin/app";
import { connectAdminSdk } from "../../../dev/connectAdminSdk.js";
import { clearProject } from "../emulatorData.js";

// A project per test file keeps other files' documents and the emulator's triggers out of it.
const adminApp = connectAdminSdk(`demo-${randomUUID().slice(0, 8)}`);

afterAll(async () => {
    await clearProject();
    await deleteApp(adminApp);
});
