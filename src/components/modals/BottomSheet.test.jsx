import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render, screen } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import "../../locales/i18n.js";
import AppText from "../common/AppText.jsx";
import ScreenLayout from "../layout/ScreenLayout.jsx";
import BottomSheet from "./BottomSheet.jsx";

const Stack = createNativeStackNavigator();

function SheetScreen({ openSheetCount }) {
    return (
        <SafeAreaProvider>
            <NavigationContainer>
                <PaperProvider>
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                        <Stack.Screen name="Sheets">
                            {() => (
                                <ScreenLayout header="none" showOfflineStrip={false}>
                                    <AppText>Screen</AppText>
                                    <BottomSheet visible={openSheetCount >= 1} title="First sheet" />
                                    <BottomSheet visible={openSheetCount >= 2} title="Second sheet" />
                                </ScreenLayout>
                            )}
                        </Stack.Screen>
                    </Stack.Navigator>
                </PaperProvider>
            </NavigationContainer>
        </SafeAreaProvider>
    );
}

function getAccessibleTexts() {
    return screen.getAllByText(/./, { includeHiddenElements: false }).map((text) => text.props.children);
}

test("an open sheet hides the screen from screen readers", () => {
    render(<SheetScreen openSheetCount={0} />);

    screen.rerender(<SheetScreen openSheetCount={1} />);

    expect(getAccessibleTexts()).toEqual(["First sheet"]);
});

test("a second sheet hides the first from screen readers", () => {
    render(<SheetScreen openSheetCount={1} />);

    screen.rerender(<SheetScreen openSheetCount={2} />);

    expect(getAccessibleTexts()).toEqual(["Second sheet"]);
});

test("closing the last sheet returns the screen to screen readers", () => {
    render(<SheetScreen openSheetCount={1} />);

    screen.rerender(<SheetScreen openSheetCount={0} />);

    expect(getAccessibleTexts()).toEqual(["Screen"]);
});
