import { Share } from "react-native";

export type ShareOutcome = "shared" | "copied" | "dismissed";

/** Opens the share sheet. A browser that has none copies the link, and the caller should say so. */
export async function shareLink({ message, url }: { message: string; url: string }): Promise<ShareOutcome> {
  // Android ignores `url`, so the link travels in the message.
  const { action } = await Share.share({ message: `${message}\n${url}` });
  return action === Share.sharedAction ? "shared" : "dismissed";
}
