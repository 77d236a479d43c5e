import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { typeScale } from "../constants/tokens";
import { DemoClockButton } from "../features/demo/components/DemoClockButton";
import { useDemoClock } from "../features/demo/hooks/useDemoClock";
import { useColors } from "../hooks/useColors";
import { headerActions, SharedHeaderButton } from "./headerActions";
import { PAGE_NAMES } from "./links";
import { PageHost } from "./PageHost";
import { isTabPage, type PageParams, type TabPage } from "./params";
import { pageEntries } from "./registry";

const Stack = createNativeStackNavigator<PageParams>();

const DEMO_CLOCK = <DemoClockButton />;

// The web's header leaves room for one button only, and a long title would run under a second.
const ROOM_FOR_BUTTONS = {
  headerRightContainerStyle: { flexBasis: "auto" },
  headerTitleContainerStyle: { flexShrink: 1 },
};

type TabStackProps = { firstPage: TabPage };

export function TabStack({ firstPage }: TabStackProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const translate = t as (key: string) => string;
  const { title, heading } = typeScale;
  const shared = useDemoClock(({ available }) => available) && DEMO_CLOCK;
  return (
    <SharedHeaderButton value={shared}>
      <Stack.Navigator
        initialRouteName={firstPage}
        screenOptions={{
          headerBackButtonDisplayMode: "minimal",
          headerBackTitle: t("back"),
          headerRight: headerActions(shared),
          headerShadowVisible: false,
          headerStyle: { backgroundColor: colors.ground },
          headerTintColor: colors.ink,
          ...ROOM_FOR_BUTTONS,
        }}
      >
        {PAGE_NAMES.filter((name) => name === firstPage || !isTabPage(name)).map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={PageHost}
            options={{
              title: translate(pageEntries[name].title),
              headerTitleStyle: {
                fontSize: (name === firstPage ? title : heading).fontSize,
                fontWeight: heading.fontWeight,
              },
              ...pageEntries[name].options,
            }}
          />
        ))}
      </Stack.Navigator>
    </SharedHeaderButton>
  );
}
