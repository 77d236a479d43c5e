import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { ProfileSetupPage } from "../features/account/screens/ProfileSetupPage";
import { SignInPage } from "../features/account/screens/SignInPage";
import { useSession } from "../services/api/session";
import { forgetLink } from "./pendingLink";
import { SignedInFlow } from "./SignedInFlow";
import { useAppStatus } from "./useAppStatus";

/** The one place where the status picks the flow. */
export function StatusSwitch() {
  const status = useAppStatus();
  const userId = useSession(({ user }) => user?.id);
  const leftByChoice = useSession((session) => session.leftByChoice);
  useEffect(() => {
    if (status !== "starting") hideSplash();
  }, [status]);
  // Someone whose sign-in has run out returns to the link that brought them, such as an invite.
  useEffect(() => {
    if (leftByChoice) forgetLink();
  }, [leftByChoice]);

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
