import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { TITLES } from "@spinward/domain";
import { getApp } from "firebase-admin/app";

import { createPlayer } from "../../dev/seed/createPlayer.js";
import { expectDiamondBalance } from "../support/diamonds.js";
import { readCollection, readDocument } from "../support/documents.js";

/** The child inherits the emulator addresses from this process's environment. */
function runScript(...scriptArguments) {
    return promisify(execFile)(process.execPath, ["scripts/admin.js", ...scriptArguments], {
        env: process.env,
    });
}

function runAdmin(...commandArguments) {
    return runScript(...commandArguments, "--project", getApp().options.projectId);
}

async function readRoles({ userId }) {
    return (await readDocument(`users/${userId}/private/account`)).roles;
}

test("grant-role adds a role to the user with that email, in any case", async () => {
    const player = await createPlayer({ roles: ["official"] });

    await runAdmin("grant-role", player.email.toUpperCase(), "moderator");

    expect(await readRoles(player)).toEqual(["official", "moderator"]);
});

test("revoke-role removes only that role", async () => {
    const player = await createPlayer({ roles: ["official", "moderator"] });

    await runAdmin("revoke-role", player.userId, "official");

    expect(await readRoles(player)).toEqual(["moderator"]);
});

test("grant-diamonds credits through the ledger and prints the balance", async () => {
    const player = await createPlayer({ redDiamonds: 2 });

    const { stdout } = await runAdmin("grant-diamonds", player.email, "25");

    expect(stdout).toContain("27 (+25)");
    await expectDiamondBalance(player, 27);
});

test("delete-account replaces the profile with a tombstone", async () => {
    const player = await createPlayer();

    await runAdmin("delete-account", player.email);

    expect(Object.keys(await readDocument(`users/${player.userId}`))).toEqual(["deletedAt"]);
});

test("write-titles copies the title table", async () => {
    await runAdmin("write-titles");

    expect(await readCollection("titles")).toMatchObject(TITLES);
});

test.concurrent.each([
    [["grant-role", "mei", "admin"], 'Role "admin" is unknown'],
    [["grant-diamonds", "mei", "1.5"], 'Count "1.5" is not an integer'],
    [["grant-diamonds", "nobody@spinward.example", "5"], "has no active profile"],
    [["grant-diamonds", "mei"], "wrong argument count"],
])("%j fails and names the cause", async (commandArguments, expectedMessage) => {
    await expect(runAdmin(...commandArguments)).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining(expectedMessage),
    });
});

test("a command without a project fails", async () => {
    await expect(runScript("write-titles")).rejects.toThrow("Option --project is required");
});
