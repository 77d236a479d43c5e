import type { EventDetail } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Column, Portrait, Row, SectionHeading, Text } from "../../../components/ui";

type LineUpProps = { performers: EventDetail["performers"] };

export function LineUp({ performers }: LineUpProps) {
  const { t } = useTranslation("events");
  if (performers.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeading title={t("performers")} />
      {performers.map(({ name, photoUrl, bio }, index) => (
        <Row key={index} gap="md" align={bio ? "flex-start" : "center"}>
          <Portrait person={{ nickname: name, avatarUrl: photoUrl }} />
          <Column gap="none" grow>
            <Text bold>{name}</Text>
            {!!bio && (
              <Text variant="caption" color="inkSoft">
                {bio}
              </Text>
            )}
          </Column>
        </Row>
      ))}
    </Column>
  );
}
