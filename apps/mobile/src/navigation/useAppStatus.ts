import { useIsRestoring } from "@tanstack/react-query";
import { useSession } from "../services/api/session";

type AppStatus = "starting" | "signedOut" | "needsSetup" | "ready";

export function useAppStatus(): AppStatus {
  const { restored, user } = useSession();
  if (useIsRestoring() || !restored) return "starting";
  if (!user) return "signedOut";
  return user.needsSetup ? "needsSetup" : "ready";
}
