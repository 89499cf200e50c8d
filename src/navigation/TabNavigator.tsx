import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "../components/Common/Icon";
import { HomeScreen } from "../screens/HomeScreen";
import { JourneyScreen } from "../screens/JourneyScreen";
import { ParksScreen } from "../screens/ParksScreen";
import { useTheme } from "../theme/ThemeContext";
import { fontFamily, size, typography } from "../theme/tokens";
import type { TabParamList } from "../types/navigation";

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: "home-variant",
  Parks: "image-filter-hdr",
  Journey: "map-marker-path",
};

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name]}
            size={size.iconLg}
            color={focused ? "accentText" : "textSecondary"}
          />
        ),
      })}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Parks" component={ParksScreen} />
      <Tab.Screen name="Journey" component={JourneyScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { ...typography.footnote, fontFamily: fontFamily.medium },
});
