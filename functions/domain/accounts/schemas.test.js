import fc from "fast-check";
import { accountDeletionSchema, loginSchema, profileEditSchema, registrationSchema } from "./schemas.js";

const REGISTRATION = {
    email: "mei@example.com",
    password: "12345678",
    nickname: "Mei",
    homeCity: "TW-TPE",
    inviteCode: "",
    hasAcceptedTerms: true,
};

function parseRegistration(fields) {
    return registrationSchema.safeParse({ ...REGISTRATION, ...fields });
}

test.each([" Mei@Example.COM\n", "ｍｅｉ＠ｅｘａｍｐｌｅ．ｃｏｍ", "\u3000mei@example.com"])(
    "the email %j is normalised",
    (email) => {
        expect(parseRegistration({ email }).data.email).toBe("mei@example.com");
    },
);

test.each([
    [{ email: " " }, "email-required"],
    [{ email: "mei" }, "email-invalid"],
    [{ email: "mei@example" }, "email-invalid"],
    [{ email: "mei lin@example.com" }, "email-invalid"],
    [{ password: "1234567" }, "password-too-short:8"],
    [{ password: "😀😀😀😀" }, "password-too-short:8"],
    [{ password: "a".repeat(129) }, "text-too-long:128"],
    [{ inviteCode: "ABC" }, "code-length:7"],
    [{ hasAcceptedTerms: false }, "terms-required"],
])("a registration with %j has only the error %s", (fields, expectedReason) => {
    expect(parseRegistration(fields).error.issues.map((issue) => issue.message)).toEqual([expectedReason]);
});

test.each(["", "  ", null, undefined])("the invite code %j means no code", (inviteCode) => {
    expect(parseRegistration({ inviteCode }).data.inviteCode).toBeNull();
});

test("a password is never altered", () => {
    fc.assert(
        fc.property(fc.string({ unit: "binary", minLength: 8, maxLength: 128 }), (password) => {
            expect(parseRegistration({ password }).data.password).toBe(password);
            expect(loginSchema.parse({ ...REGISTRATION, password }).password).toBe(password);
        }),
        { seed: 7 },
    );
});

test("a nickname of 16 emoji is accepted", () => {
    expect(profileEditSchema.safeParse({ nickname: "😈".repeat(16), homeCity: "TW-TPE" }).success).toBe(true);
});

test.each([
    ["DELETE", true],
    ["DELETE ", true],
    ["ＤＥＬＥＴＥ", true],
    ["delete", false],
    ["DELET", false],
    ["", false],
])("the confirmation %j is accepted: %s", (confirmation, expectedSuccess) => {
    expect(accountDeletionSchema.safeParse({ confirmation }).success).toBe(expectedSuccess);
});
