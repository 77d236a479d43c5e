import { api } from "@nightlife/contract";
import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { ListFrame } from "../../../components/feedback";
import { Button, PageFrame, Portrait, Row, Text } from "../../../components/ui";
import { usePagedRead, useWrite } from "../../../hooks";
import { refreshEverything } from "../../../services";

export function BlockedPage() {
  const { t } = useTranslation(["profile", "common"]);
  const list = usePagedRead(api.listBlocks);
  const unblock = useWrite(api.unblock, { onSuccess: () => void refreshEverything() });
  return (
    <PageFrame scroll={false}>
      <ListFrame
        list={list}
        empty={{ icon: Ban, title: t("blocked.emptyTitle"), message: t("blocked.emptyMessage") }}
        renderItem={(person) => (
          <Row gap="md">
            <Portrait person={person} />
            <Text grow numberOfLines={2}>
              {person.nickname || t("common:deletedUser")}
            </Text>
            <Button
              variant="outlined"
              compact
              needsNetwork
              label={t("blocked.unblock")}
              aria-label={t("blocked.unblockPerson", { nickname: person.nickname })}
              onPress={() => unblock.send({ params: { id: person.id } })}
            />
          </Row>
        )}
      />
    </PageFrame>
  );
}
