import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import PressableSurface from "../common/PressableSurface.jsx";
import CoverableView from "../modals/CoverableView.jsx";

/** The `tabBar` of the bottom tabs. It reads each route's `title` and `tabBarIconName` options. */
export default function TabBar({ state, descriptors, navigation, insets }) {
    function handleTabPress(route, isSelected) {
        const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
        if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
        }
    }

    return (
        <CoverableView
            role="tablist"
            style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
        >
            {state.routes.map((route, index) => {
                const { title, tabBarIconName } = descriptors[route.key].options;
                const isSelected = index === state.index;
                const color = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
                return (
                    <PressableSurface
                        key={route.key}
                        role="tab"
                        aria-selected={isSelected}
                        label={title}
                        onPress={() => handleTabPress(route, isSelected)}
                        style={styles.tab}
                    >
                        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                            <AppIcon name={tabBarIconName} size={22} color={color} />
                        </View>
                        <AppText
                            variant="badge"
                            color={color}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            maxFontSizeMultiplier={1.15}
                            style={[styles.label, !isSelected && styles.idleLabel]}
                        >
                            {title}
                        </AppText>
                    </PressableSurface>
                );
            })}
        </CoverableView>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        borderTopWidth: 1,
        borderTopColor: colors.hairline,
        backgroundColor: colors.surfaceContainerLowest,
    },
    tab: { flex: 1, alignItems: "center", gap: spacing.xxs, paddingTop: spacing.sm },
    indicator: {
        width: 56,
        height: 30,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.pill,
        overflow: "hidden",
    },
    selectedIndicator: { backgroundColor: colors.primaryContainer },
    label: { fontSize: 11.5 },
    idleLabel: { fontWeight: "400" },
});
