import {
  CommonActions,
  findFocusedRoute,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from "@react-navigation/native";
import { createURL } from "expo-linking";
import { useEffect, useMemo, useState } from "react";
import { SERVER_URL } from "../constants/environment";
import { palettes } from "../constants/tokens";
import { useColors } from "../hooks/useColors";
import { holdSocketOpen } from "../services/realtime/socket";
import { isShowing, navigationRoot } from "./go";
import { homeTabOf, pathOfState, stateOfPath } from "./links";
import { preloadPages } from "./PageHost";
import { tabNameOf } from "./params";
import { pendingLink } from "./pendingLink";
import { companions } from "./registry";
import { TabShell } from "./TabShell";

const PRELOAD_DELAY_MS = 400;

const FONTS = {
  regular: { fontFamily: "System", fontWeight: "400" },
  medium: { fontFamily: "System", fontWeight: "500" },
  bold: { fontFamily: "System", fontWeight: "600" },
  heavy: { fontFamily: "System", fontWeight: "700" },
} as const;

// Android also reports the pay page's return as a link, though that order's result is open, perhaps in another tab.
function leadsElsewhere(url: string) {
  const [, orderId] = /^nightlife:\/\/result\/([\w-]+)/.exec(url) ?? [];
  return !orderId || !isShowing("Result", { orderId });
}

const linkingOptions = (): LinkingOptions<ParamListBase> => ({
  prefixes: ["nightlife://", createURL("/"), SERVER_URL],
  filter: leadsElsewhere,
  getStateFromPath: stateOfPath,
  getPathFromState: pathOfState,
  // A link that arrives while the app is open adds to its tab's stack, and resets nothing.
  getActionFromState: (state) => {
    const { name = "Home", params } = findFocusedRoute(state) ?? {};
    const payload = {
      name: tabNameOf(homeTabOf(name)),
      params: { screen: name, params, initial: name === homeTabOf(name), pop: true },
    };
    return CommonActions.navigate(payload.name, payload.params) as { type: "NAVIGATE"; payload: typeof payload };
  },
  ...pendingLink,
});

export function SignedInFlow() {
  const colors = useColors();
  const [linking] = useState(linkingOptions);
  const [ready, setReady] = useState(false);
  const look = useMemo(
    () => ({
      dark: colors === palettes.dark,
      fonts: FONTS,
      colors: {
        background: colors.ground,
        border: colors.line,
        card: colors.surface,
        notification: colors.accent,
        primary: colors.accentInk,
        text: colors.ink,
      },
    }),
    [colors],
  );

  useEffect(() => holdSocketOpen(), []);
  useEffect(() => {
    const preload = setTimeout(preloadPages, PRELOAD_DELAY_MS);
    return () => clearTimeout(preload);
  }, []);

  return (
    <NavigationContainer ref={navigationRoot} linking={linking} theme={look} onReady={() => setReady(true)}>
      <TabShell />
      {ready && companions.map((Companion, index) => <Companion key={index} />)}
    </NavigationContainer>
  );
}
