import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "./components/feedback/CrashBoundary";
import { OverlayHost } from "./components/feedback/OverlayHost";
import { StatusSwitch } from "./navigation/StatusSwitch";
import { startTranslations } from "./providers/catalogues";
import { DeviceRoot } from "./providers/DeviceRoot";
import { startServices } from "./providers/startServices";
import { cachePersistence, queryClient } from "./services/api/cache";
import { startCrashReports } from "./services/device/crashReports";

startCrashReports();
startTranslations();
void preventAutoHideAsync();

export function NightlifeApp() {
  useEffect(() => startServices(), []);
  return (
    <DeviceRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PersistQueryClientProvider client={queryClient} persistOptions={cachePersistence}>
          <StatusBar style="auto" />
          <CrashBoundary>
            <StatusSwitch />
          </CrashBoundary>
          <OverlayHost />
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </DeviceRoot>
  );
}
