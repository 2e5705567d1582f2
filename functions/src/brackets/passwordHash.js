import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;
// One of OWASP's scrypt settings. It needs 16 MiB, so several hashes fit in one function instance.
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 5 };

function deriveKey(password, salt) {
    return promisify(scrypt)(password, salt, KEY_BYTE_COUNT, SCRYPT_OPTIONS);
}

/** Returns "<salt>:<key>", both in hexadecimal, with a new random salt. */
export async function derivePasswordHash(password) {
    const salt = randomBytes(SALT_BYTE_COUNT).toString("hex");
    return `${salt}:${(await deriveKey(password, salt)).toString("hex")}`;
}

export async function verifyPassword(password, passwordHash) {
    const [salt, expectedKey] = passwordHash.split(":");
    return timingSafeEqual(await deriveKey(password, salt), Buffer.from(expectedKey, "hex"));
}
