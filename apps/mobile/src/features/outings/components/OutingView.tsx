import type { Outing } from "@nightlife/contract";
import { useMemo } from "react";
import { PageFrame } from "../../../components/ui";
import { PageHeader } from "../../../navigation";
import { ReportButton } from "../../moderation/components/ReportButton";
import { useStandingWords } from "../hooks/useStandingWords";
import { isFinished, STAGES, standingOf } from "../services/standing";
import { BookedTableCard } from "./BookedTableCard";
import { JoinTerms } from "./JoinTerms";
import { NextActionBar } from "./NextActionBar";
import { OutingHero } from "./OutingHero";
import { OutingOptions } from "./OutingOptions";
import { OutingShortcuts } from "./OutingShortcuts";
import { PartyList } from "./PartyList";
import { StandingCard } from "./StandingCard";

type OutingViewProps = { outing: Outing; now: number; inviteCode?: string; onRefresh: () => unknown };

export function OutingView({ outing, now, inviteCode, onRefresh }: OutingViewProps) {
  const standing = standingOf(outing, now);
  const words = useStandingWords(outing, standing, now);
  const nightIsOver = standing.stage >= STAGES.indexOf("settle");
  const { id, initiatorId } = outing;
  // The page redraws every second; the header must not.
  const report = useMemo(() => <ReportButton kind="outing" id={id} userId={initiatorId} />, [id, initiatorId]);

  return (
    <PageFrame
      onRefresh={onRefresh}
      actions={<NextActionBar outing={outing} action={standing.action} label={words.action} inviteCode={inviteCode} />}
    >
      <PageHeader>{report}</PageHeader>
      <OutingHero outing={outing} />
      <StandingCard outing={outing} standing={standing} title={words.title} detail={words.detail} />
      {standing.situation === "canJoin" && <JoinTerms outing={outing} />}
      <OutingShortcuts outing={outing} nightIsOver={nightIsOver} />
      <PartyList outing={outing} nightIsOver={nightIsOver} />
      {outing.booking && <BookedTableCard outing={outing} booking={outing.booking} />}
      {outing.joined && !isFinished(outing) && <OutingOptions outing={outing} nightIsOver={nightIsOver} />}
    </PageFrame>
  );
}
