import { api, formatYuan, type PaymentRequest } from "@nightlife/contract";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { Banner, QueryFrame } from "../../../components/feedback";
import { Card, LinkRow, PageFrame, SectionHeading } from "../../../components/ui";
import { useDates, useMe, useRead } from "../../../hooks";
import { go, PageHeader, type PageProps } from "../../../navigation";
import { Headline } from "../components/Headline";
import { RequestActions } from "../components/RequestActions";
import { RequestBadge } from "../components/RequestBadge";
import { WorkingLines } from "../components/WorkingLines";
import { useNames } from "../hooks/useNames";
import { usePaidNote } from "../hooks/usePaidNote";
import { explainPart, explainTotals } from "../services/explainRequest";

function RequestDetails({ request }: { request: PaymentRequest }) {
  const { t } = useTranslation(["bills", "outings"]);
  const dates = useDates();
  const paidNote = usePaidNote();
  const { working, event, outingId, agreedAmountFen } = request;
  const isMine = useMe().id === request.payerId;
  const name = useNames().nickname(request.payer);
  const whose = isMine ? t("request.yours") : t("request.theirs", { name });
  const details = {
    common: t("request.commonDetail"),
    depositSlice: t("request.depositDetail"),
    cap: t("outings:terms.cap", { amount: formatYuan(working.capFen ?? 0) }),
    rest: t("request.restDetail"),
  };

  return (
    <>
      <PageHeader title={t(request.state === "paid" ? "request.receipt" : "request.title")} />
      <Headline label={`${whose} · ${request.outingTitle}`} fen={request.amountFen} note={paidNote(request)}>
        <RequestBadge request={request} />
      </Headline>
      {isMine && agreedAmountFen !== null && (
        <Banner
          tone="accent"
          title={t("request.aboveAgreed")}
          message={t("request.aboveAgreedDetail", {
            amount: formatYuan(agreedAmountFen),
            difference: formatYuan(working.partFen - (working.agreedPartFen ?? 0)),
          })}
        />
      )}
      <Card>
        <SectionHeading title={whose} />
        <WorkingLines lines={explainPart(working, request.resolution)} details={details} />
      </Card>
      <Card>
        <SectionHeading title={t("request.table", { size: working.memberCount })} />
        <WorkingLines lines={explainTotals(working)} />
      </Card>
      <LinkRow
        icon={ReceiptText}
        label={t("request.seeItems")}
        detail={`${event.venue.name} · ${dates.start(event.startsAt, event.venue.timeZone)}`}
        onPress={() => go.to("Bill", { outingId })}
      />
    </>
  );
}

export function PayRequestPage({ requestId }: PageProps<"PayRequest">) {
  const query = useRead(api.getRequest, { params: { id: requestId } });
  return (
    <QueryFrame query={query}>
      {(request) => (
        <PageFrame onRefresh={query.refetch} actions={<RequestActions request={request} />}>
          <RequestDetails request={request} />
        </PageFrame>
      )}
    </QueryFrame>
  );
}
