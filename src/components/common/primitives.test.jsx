import { render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import "../../locales/i18n.js";
import ErrorBoundary from "../layout/ErrorBoundary.jsx";
import AppText from "./AppText.jsx";
import NumberStepper from "./NumberStepper.jsx";
import PillButton from "./PillButton.jsx";
import TextField from "./TextField.jsx";

function StakeStepper({ initialValue }) {
    const [value, setValue] = useState(initialValue);
    return <NumberStepper label="stake" value={value} onChange={setValue} min={1} max={20} step={5} />;
}

test("a pending button ignores presses", async () => {
    const onPress = jest.fn();
    render(<PillButton label="Save" pending onPress={onPress} />);

    await userEvent.press(screen.getByRole("button", { name: "Save" }));

    expect(onPress).not.toHaveBeenCalled();
});

test("a text field counts an emoji as one character and cuts nothing", () => {
    render(<TextField label="Note" value="abc😈" maxCharacters={3} />);

    expect(screen.getByText("4/3")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).not.toHaveProp("maxLength");
});

test("a stepper continues from typed full-width digits", async () => {
    render(<StakeStepper initialValue={1} />);
    await userEvent.paste(screen.getByLabelText("stake"), "１２");

    await userEvent.press(screen.getByRole("button", { name: "Increase stake" }));

    expect(screen.getByLabelText("stake")).toHaveDisplayValue("17");
});

test("a stepper stops at its maximum", async () => {
    render(<StakeStepper initialValue={18} />);

    await userEvent.press(screen.getByRole("button", { name: "Increase stake" }));

    expect(screen.getByLabelText("stake")).toHaveDisplayValue("20");
});

test("the error boundary mounts its children again on Restart", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
    const renderContent = jest.fn(() => {
        throw new Error("Expected rendering failure.");
    });
    const Content = () => renderContent();
    render(
        <ErrorBoundary>
            <Content />
        </ErrorBoundary>,
    );
    consoleError.mockRestore();
    renderContent.mockReturnValue(<AppText>Recovered</AppText>);

    await userEvent.press(screen.getByRole("button", { name: "Restart" }));

    expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
