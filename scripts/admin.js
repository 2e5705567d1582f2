import { parseArgs } from "node:util";

import { createIntegerSchema } from "@spinward/domain";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { FieldValue } from "firebase-admin/firestore";

import { getAccountReference } from "../functions/src/core/references.js";
import { writeTitles } from "../functions/src/core/writeTitles.js";
import { requestDeletion } from "../functions/src/deletion/requestDeletion.js";
import { grantDiamonds } from "../functions/src/diamonds/grantDiamonds.js";

const ROLES = ["official", "moderator"];
const MAX_GRANT_COUNT = 10_000;
const USAGE = `Usage: npm run admin -- <command> --project <project ID>

  grant-role <user> <role>        <role> is ${ROLES.join(" or ")}
  revoke-role <user> <role>
  grant-diamonds <user> <count>   <count> is 1 to ${MAX_GRANT_COUNT}; writes a ledger entry
  delete-account <user>           permanent; the scheduled clean-up then erases the data
  write-titles                    copies the title table to the titles collection

<user> is an email address or a user ID. Authenticates with Application Default Credentials.`;

async function findUserId(user) {
    const identifier = user.includes("@") ? { email: user.trim().toLowerCase() } : { uid: user.trim() };
    const [authUser] = (await getAuth().getUsers([identifier])).users;
    if (!authUser || !(await getAccountReference(authUser.uid).get()).exists) {
        throw new Error(`User "${user}" has no active profile in this project.`);
    }
    return authUser.uid;
}

async function updateRoles(user, role, transformArray) {
    if (!ROLES.includes(role)) {
        throw new Error(`Role "${role}" is unknown. Expected ${ROLES.join(" or ")}.`);
    }
    const reference = getAccountReference(await findUserId(user));
    await reference.update({ roles: transformArray(role) });
    return `Roles of ${user}: ${(await reference.get()).get("roles").join(", ") || "none"}`;
}

async function runGrantDiamonds(user, countText) {
    const { data: diamondCount } = createIntegerSchema({ min: 1, max: MAX_GRANT_COUNT }).safeParse(countText);
    if (diamondCount === undefined) {
        throw new Error(`Count "${countText}" is not an integer from 1 to ${MAX_GRANT_COUNT}.`);
    }
    const balance = await grantDiamonds({ userId: await findUserId(user), diamondCount, now: Date.now() });
    return `Red diamonds of ${user}: ${balance} (+${diamondCount})`;
}

async function runDeleteAccount(user) {
    await requestDeletion(await findUserId(user), Date.now());
    return `Account of ${user} closed. The next scheduled clean-up erases its data.`;
}

async function runWriteTitles() {
    await writeTitles();
    return "Titles written.";
}

// A command's parameter count is the number of arguments that it requires.
const COMMANDS = new Map([
    ["grant-role", (user, role) => updateRoles(user, role, FieldValue.arrayUnion)],
    ["revoke-role", (user, role) => updateRoles(user, role, FieldValue.arrayRemove)],
    ["grant-diamonds", runGrantDiamonds],
    ["delete-account", runDeleteAccount],
    ["write-titles", runWriteTitles],
]);

async function runCommandLine() {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: { project: { type: "string" }, help: { type: "boolean", short: "h" } },
    });
    if (values.help) {
        return USAGE;
    }
    const [commandName, ...commandArguments] = positionals;
    const runCommand = COMMANDS.get(commandName);
    if (runCommand?.length !== commandArguments.length) {
        throw new Error(`Unknown command or wrong argument count: "${positionals.join(" ")}".\n\n${USAGE}`);
    }
    // The project is never inferred from the environment, so a grant cannot reach the wrong one.
    if (!values.project) {
        throw new Error(`Option --project is required.\n\n${USAGE}`);
    }
    initializeApp({ projectId: values.project });
    return runCommand(...commandArguments);
}

try {
    console.log(await runCommandLine());
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
