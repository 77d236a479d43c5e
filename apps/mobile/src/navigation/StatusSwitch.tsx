import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { ProfileSetupPage } from "../features/account/screens/ProfileSetupPage";
import { SignInPage } from "../features/account/screens/SignInPage";
import { useSession } from "../services/api/session";
import { SignedInFlow } from "./SignedInFlow";
import { useAppStatus } from "./useAppStatus";

/** The one place where the status picks the flow. */
export function StatusSwitch() {
  const status = useAppStatus();
  const userId = useSession(({ user }) => user?.id);
  useEffect(() => {
    if (status !== "starting") hideSplash();
  }, [status]);

  switch (status) {
    case "starting":
      return null;
    case "signedOut":
      return <SignInPage />;
    case "needsSetup":
      return <ProfileSetupPage />;
    case "ready":
      return <SignedInFlow key={userId} />;
  }
}
