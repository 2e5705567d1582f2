import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { getAuth } from "firebase-admin/auth";
import { createPlayer, TEST_PASSWORD } from "../../dev/seed/createPlayer.js";
import { renderApp } from "../../tests/support/phone/renderApp.jsx";
import { openLink, pressControl, submitLogin } from "../../tests/support/phone/userActions.js";

test("a link that starts the app opens above the tabs", async () => {
    await renderApp({ player: await createPlayer(), path: "/invite/K7MX4PD" });
    await screen.findByRole("heading", { name: "Invite friends" });

    await pressControl("Back");

    expect(await screen.findByRole("tab", { name: "Board" })).toBeOnTheScreen();
});

test("a link received on the sign-in screen opens above the tabs after the sign-in", async () => {
    const { config } = await renderApp();
    await screen.findByLabelText("Email");

    openLink(`${config.publicPagesUrl}/invite/K7MX4PD`);
    await submitLogin(await createPlayer());

    expect(await screen.findByRole("heading", { name: "Invite friends" })).toBeOnTheScreen();
    expect(await screen.findAllByRole("tab", { includeHiddenElements: true })).toHaveLength(5);
});

test.each([
    ["/settings/delete-account", "Delete account"],
    ["/blocked-players", "Blocked players"],
    ["/moderation", "Moderation queue"],
])("the link %s opens the screen %j", async (path, expectedTitle) => {
    await renderApp({ player: await createPlayer({ roles: ["moderator"] }), path });

    expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});

test("the sign-in screen leads to the password reset", async () => {
    await renderApp();

    await pressControl("Forgot password?");

    expect(await screen.findByRole("heading", { name: "Reset password" })).toBeOnTheScreen();
});

test("a user without a profile lands on profile set-up", async () => {
    const credentials = { email: `${randomUUID()}@spinward.example`, password: TEST_PASSWORD };
    await getAuth().createUser(credentials);

    await renderApp({ player: credentials });

    expect(await screen.findByLabelText("Nickname")).toBeOnTheScreen();
});
