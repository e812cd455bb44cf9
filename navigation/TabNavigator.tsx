import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import Files from "lucide-react-native/icons/files";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "@/constants/theme";
import { useIncomingShare } from "@/hooks/new-document/useIncomingShare";
import { usePushNotifications } from "@/hooks/push/usePushNotifications";
import AccountScreen from "@/screens/AccountScreen";
import DocumentsScreen from "@/screens/DocumentsScreen";
import type { TabParamList } from "./routes";

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 58;
const TAB_ICONS = { Documents: Files, Account: CircleUserRound };

export default function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  useIncomingShare();
  usePushNotifications();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
        tabBarIcon: ({ color }) => {
          const Icon = TAB_ICONS[route.name];
          return <Icon size={24} color={color} />;
        },
      })}
    >
      <Tab.Screen name="Documents" component={DocumentsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
