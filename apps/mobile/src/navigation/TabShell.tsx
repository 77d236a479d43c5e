import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import House from "lucide-react-native/icons/house";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { shortCount } from "../components/ui/CountPill";
import { Icon } from "../components/ui/Icon";
import { sizes } from "../constants/tokens";
import { useColors } from "../hooks/useColors";
import { tabNameOf } from "./params";
import { useMessagesBadge } from "./registry";
import { TabStack } from "./TabStack";

const Tabs = createBottomTabNavigator();

const TABS = [
  { page: "Home", word: "home", icon: House },
  { page: "Events", word: "events", icon: CalendarDays },
  { page: "Inbox", word: "messages", icon: MessageCircle },
  { page: "Me", word: "me", icon: UserRound },
] as const;

export function TabShell() {
  const { t } = useTranslation("common");
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const unread = useMessagesBadge();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentInk,
        tabBarInactiveTintColor: colors.inkSoft,
        tabBarBadgeStyle: { backgroundColor: colors.accent, color: colors.onAccent },
      }}
    >
      {TABS.map(({ page, word, icon }) => (
        <Tabs.Screen
          key={page}
          name={tabNameOf(page)}
          options={({ route }) => ({
            title: t(`tabs.${word}`),
            tabBarBadge: page === "Inbox" && unread > 0 ? shortCount(unread) : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={sizes.iconLarge} color={focused ? "accentInk" : "inkSoft"} />
            ),
            tabBarStyle:
              (getFocusedRouteNameFromRoute(route) ?? page) === page
                ? { height: sizes.tabBar + bottom }
                : { display: "none" },
          })}
        >
          {() => <TabStack firstPage={page} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
