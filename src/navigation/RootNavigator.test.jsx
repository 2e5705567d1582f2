import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { getAuth } from "firebase-admin/auth";
import { createBracketWithResults } from "../../dev/seed/createBracketWithResults.js";
import { createPlayer, TEST_PASSWORD } from "../../dev/seed/createPlayer.js";
import { setNetworkConnected } from "../../tests/support/phone/deviceEvents.js";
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

test("a link that starts the app signed out opens above the tabs after the sign-in", async () => {
    await renderApp({ path: "/invite/K7MX4PD" });

    await submitLogin(await createPlayer());

    expect(await screen.findByLabelText("Friend's invite code")).toHaveDisplayValue("K7MX4PD");
    expect(await screen.findAllByRole("tab", { includeHiddenElements: true })).toHaveLength(5);
});

test("a viewer who signs in from a linked bracket returns to it, above the tabs", async () => {
    const [owner, viewer] = await Promise.all([createPlayer(), createPlayer()]);
    await renderApp({ path: `/bracket/${await createBracketWithResults({ ownerId: owner.userId })}` });
    await pressControl("Sign in to edit");

    await submitLogin(viewer);

    expect(await screen.findByRole("button", { name: "Unlock editing" })).toBeOnTheScreen();
    await pressControl("Back");
    expect(await screen.findByRole("tab", { name: "Board" })).toBeOnTheScreen();
});

test("the next user of the phone starts on the Board, not on the previous user's link", async () => {
    const [firstPlayer, secondPlayer] = await Promise.all([createPlayer(), createPlayer()]);
    await renderApp({ path: "/settings" });
    await submitLogin(firstPlayer);
    await pressControl("Sign out");
    await screen.findByText("Sign out?");
    await pressControl("Sign out");

    await submitLogin(secondPlayer);

    expect(await screen.findByRole("tab", { name: "Board", selected: true })).toBeOnTheScreen();
});

test("a signed-in user whose profile cannot be read can sign out from the connecting screen", async () => {
    setNetworkConnected(false);
    await renderApp({ player: await createPlayer() });

    await pressControl("Sign out");

    expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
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
