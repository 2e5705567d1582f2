import { deleteApp } from "firebase-admin/app";
import { connectAdminSdk } from "../../../dev/connectAdminSdk.js";

const adminApp = connectAdminSdk();

afterAll(() => deleteApp(adminApp));
