import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, QueryClientProvider } from "@tanstack/react-query";
import { act, cleanup, render } from "@testing-library/react-native";
import { OverlayHost } from "../components/feedback/OverlayHost";
import { useToast } from "../components/feedback/toast";
import { startTranslations } from "../providers/catalogues";
import { acceptGrant, chooseLanguage, queryClient, signOut, socket } from "../services";
import { setOnline } from "../services/api/connectivity";
import { forgetAnswers } from "./fakeServer";

export { answer, NO_CONNECTION, refuse } from "./fakeServer";

startTranslations();
notifyManager.setNotifyFunction((notify) => void act(notify));
// A pending collection timer would keep jest from exiting.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaults, queries: { ...defaults.queries, gcTime: Infinity } });

afterEach(async () => {
  cleanup();
  forgetAnswers();
  await signOut();
  await AsyncStorage.clear();
  chooseLanguage(null);
  setOnline(true);
  useToast.setState({ shown: undefined });
});

export const testUser = (changes = {}) => ({
  id: "00000000-0000-4000-8000-000000000001",
  nickname: "Test Guest",
  avatarUrl: null,
  isFeaturedHost: false,
  isMember: false,
  phone: "+8613900000001",
  bio: "",
  city: "Shanghai",
  gender: null,
  role: "user",
  memberUntil: null,
  needsSetup: false,
  createdAt: "2027-01-01T00:00:00.000Z",
  ...changes,
});

/** Renders as a signed-in user, with the query cache, the toast and the dialog. */
export async function renderSignedIn(element, user = {}) {
  await acceptGrant({ accessToken: "access", refreshToken: "refresh", user: testUser(user) });
  return render(
    <QueryClientProvider client={queryClient}>
      {element}
      <OverlayHost />
    </QueryClientProvider>,
  );
}

/** Delivers a socket event as the server would. */
export const announce = (name, payload) => act(() => void socket.emit(name, payload));

export const goOffline = () => act(() => setOnline(false));
