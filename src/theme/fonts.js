import { SpaceGrotesk_700Bold } from "@expo-google-fonts/space-grotesk/700Bold";
import { SpaceMono_700Bold } from "@expo-google-fonts/space-mono/700Bold";

import SpinwardIcons from "../../assets/fonts/icons.ttf";

/** The argument of `useFonts`. Weights are imported one by one, which keeps the others out of the bundle. */
export const FONT_SOURCES = { SpaceGrotesk_700Bold, SpaceMono_700Bold, SpinwardIcons };
