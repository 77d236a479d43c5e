import { setStringAsync } from "expo-clipboard";
import type { ShareOutcome } from "./shareLink";

export async function shareLink({ message, url }: { message: string; url: string }): Promise<ShareOutcome> {
  if (!navigator.share) {
    await setStringAsync(url);
    return "copied";
  }
  return navigator.share({ text: message, url }).then(
    () => "shared",
    () => "dismissed",
  );
}
