import { screen } from "@testing-library/react-native";
import { createPlayer } from "../../dev/seed/createPlayer.js";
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
