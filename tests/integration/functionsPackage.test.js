import { execFile } from "node:child_process";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { MINUTE_MS } from "@spinward/domain";
import { resolvePath } from "../../scripts/support/paths.js";
import { createBackend } from "../support/createBackend.js";

const runProgram = promisify(execFile);

const PRINT_EXPORTS_SCRIPT = 'console.log(JSON.stringify(Object.keys(await import("./index.js"))))';

let packageDirectory;

beforeAll(async () => {
    packageDirectory = await mkdtemp(path.join(tmpdir(), "spinward-functions-"));
    await cp(resolvePath("functions"), packageDirectory, {
        recursive: true,
        filter: (sourcePath) => path.basename(sourcePath) !== "node_modules",
    });
});

afterAll(() => rm(packageDirectory, { recursive: true, force: true }));

test(
    "a copy of functions/ installs from its own lockfile and exports every function, as in a deploy",
    async () => {
        const options = { cwd: packageDirectory, env: process.env };
        await runProgram(
            "npm",
            ["ci", "--engine-strict", "--prefer-offline", "--no-audit", "--no-fund"],
            options,
        );

        const { stdout } = await runProgram(
            "node",
            ["--input-type=module", "--eval", PRINT_EXPORTS_SCRIPT],
            options,
        );

        expect(JSON.parse(stdout)).toEqual(expect.arrayContaining(Object.keys(createBackend().functions)));
    },
    5 * MINUTE_MS,
);
