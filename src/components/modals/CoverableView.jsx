import { View } from "react-native";
import { useIsCoveredByDialog } from "./openDialogs.js";

/**
 * A `View` that screen readers skip while a `DialogPortal` lies above it. `accessibilityViewIsModal` cannot
 * do that, because Android ignores it. `dialogId` identifies the dialog that this view belongs to, if any.
 */
export default function CoverableView({ dialogId, ...viewProps }) {
    const isCovered = useIsCoveredByDialog(dialogId);
    return (
        <View
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
            {...viewProps}
        />
    );
}
