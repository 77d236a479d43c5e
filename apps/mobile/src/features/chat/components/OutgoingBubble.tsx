import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { confirm } from "../../../components/feedback";
import { Button, Row, Text } from "../../../components/ui";
import { dropOutgoing, retryOutgoing, type Outgoing } from "../services/outbox.service";
import { Bubble } from "./Bubble";
import { bubbleLayout } from "./bubbleLayout";

export function OutgoingBubble({ outgoing }: { outgoing: Outgoing }) {
  const { t } = useTranslation(["chat", "common"]);
  const { clientId, text, photo, imageUrl, request, state, reason } = outgoing;

  async function discard() {
    if (await confirm({ title: t("discardTitle"), confirmLabel: t("discard"), danger: true })) dropOutgoing(clientId);
  }

  return (
    <View style={bubbleLayout.mine}>
      <Bubble mine text={text} photoUrl={imageUrl ?? photo?.uri} request={request} />
      {state === "sending" ? (
        <Text variant="caption" color="inkSoft" style={bubbleLayout.stamp}>
          {t("status.sending")}
        </Text>
      ) : (
        <>
          <Text
            variant="caption"
            color={state === "refused" ? "danger" : "warning"}
            role="alert"
            style={{ textAlign: "right" }}
          >
            {reason ? t("said", { name: t("status.failed"), text: reason }) : t("willRetry")}
          </Text>
          <Row gap="none">
            <Button variant="quiet" compact label={t("discard")} onPress={discard} />
            <Button variant="quiet" compact label={t("common:retry")} onPress={() => retryOutgoing(clientId)} />
          </Row>
        </>
      )}
    </View>
  );
}
