import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

/** Presses the topmost control of that name: a sheet's button may repeat the one that opened the sheet. */
export async function pressControl(name, role = "button") {
    fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function typeText(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitLogin({ email, password }) {
    await typeText("Email", email);
    await typeText("Password", password);
    await pressControl("Sign in");
}

/** Opens a link while the app is running. */
export function openLink(url) {
    const [, handleLink] = Linking.addEventListener.mock.calls.at(-1);
    act(() => handleLink({ url }));
}
