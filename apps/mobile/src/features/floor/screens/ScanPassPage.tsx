import { api, type CheckIn } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/feedback";
import { QrScanner } from "../../../components/scanner/QrScanner";
import { Button, PageFrame } from "../../../components/ui";
import { useDates, useWrite } from "../../../hooks";
import { go } from "../../../navigation";
import { haptics, readCached } from "../../../services";

function Verdict({ party }: { party: CheckIn }) {
  const { t } = useTranslation("floor");
  const dates = useDates();
  const table = readCached(api.getFloor, {})?.tables.find(({ outingId }) => outingId === party.outingId);
  const values = { table: party.tableLabel, time: dates.time(party.checkedInAt, table?.event.venue.timeZone) };
  return (
    <Banner
      tone={party.alreadyCheckedIn ? "warning" : "success"}
      title={t(party.alreadyCheckedIn ? "scan.already" : "scan.checkedIn", values)}
      message={t("scan.party", { title: party.outingTitle, size: party.partySize })}
    />
  );
}

export function ScanPassPage() {
  const { t } = useTranslation("floor");
  const checkIn = useWrite(api.checkInByPass, {
    refreshes: [api.getFloor],
    onSuccess: () => haptics.success(),
    onError: () => haptics.refusal(),
  });
  const { data: party, error } = checkIn;
  // Any QR code can be scanned, and one that isn't even shaped like a pass is a malformed request.
  const failure = error?.status === 400 ? t("scan.notAPass") : error?.message;

  return (
    <PageFrame
      actions={
        party && <Button label={t("scan.open")} onPress={() => go.to("FloorTable", { outingId: party.outingId })} />
      }
    >
      <QrScanner paused={checkIn.isPending} onCode={(passCode) => checkIn.mutate({ body: { passCode } })} />
      {party && <Verdict party={party} />}
      <Banner tone="danger" title={t("scan.refused")} message={failure} />
    </PageFrame>
  );
}
