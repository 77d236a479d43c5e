import type { Outing } from "@nightlife/contract";
import { Banner } from "../../../components/feedback";
import { Card, Column, Divider, Text } from "../../../components/ui";
import { hasLockedTable, type Standing } from "../services/standing";
import { StageTrack } from "./StageTrack";

type StandingCardProps = { outing: Outing; standing: Standing; title: string; detail: string };

export function StandingCard({ outing, standing: { stage, situation }, title, detail }: StandingCardProps) {
  if (outing.state === "cancelled" || situation === "noShow" || situation === "noTable")
    return <Banner tone={situation === "noTable" ? "neutral" : "warning"} title={title} message={detail} />;
  return (
    <Card gap="md">
      <StageTrack stage={stage} skippedTable={!hasLockedTable(outing)} />
      {situation !== "canJoin" && (
        <>
          <Divider />
          <Column gap="none">
            <Text variant="heading">{title}</Text>
            <Text tabular color={situation === "holding" ? "warning" : "inkSoft"}>
              {detail}
            </Text>
          </Column>
        </>
      )}
    </Card>
  );
}
