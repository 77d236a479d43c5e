import type { ThreadKind } from "@nightlife/contract";
import Headset from "lucide-react-native/icons/headset";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Placard, QueryFrame } from "../../../components/feedback";
import { space } from "../../../constants/tokens";
import type { useTranscript } from "../hooks/useTranscript";

type QuietThreadProps = { kind: ThreadKind; query: ReturnType<typeof useTranscript>["query"] };

/** A thread with nothing to show yet. It scrolls, since the keyboard can leave it little room. */
export function QuietThread({ kind, query }: QuietThreadProps) {
  const { t } = useTranslation("chat");
  const invitation =
    kind === "support"
      ? { icon: Headset, title: t("quiet.support"), message: t("quiet.supportDetail") }
      : { icon: MessageCircle, title: t("quiet.other"), message: t("quiet.otherDetail") };
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ padding: space.lg }}>
      <QueryFrame inline query={query}>
        {() => <Placard {...invitation} />}
      </QueryFrame>
    </ScrollView>
  );
}
