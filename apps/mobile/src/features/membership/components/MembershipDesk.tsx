import type { MembershipPlan, Subscription } from "@nightlife/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Banner, SkeletonCards } from "../../../components/feedback";
import { Button, Column, PageFrame, Text } from "../../../components/ui";
import { LegalLinks } from "../../account/components/LegalLinks";
import { useBilling } from "../hooks/useBilling";
import { describeBillingFailure } from "../services/describeBillingFailure";
import { localBilling, setLocalEntitlement } from "../services/localBilling";
import { storeBilling } from "../services/storeBilling";
import { PlanList } from "./PlanList";
import { StatusCard } from "./StatusCard";

const THIS_STORE = Platform.select({ ios: "apple", android: "google" });

type MembershipDeskProps = { subscription: Subscription | null; demo: boolean; onRefresh: () => Promise<unknown> };

export function MembershipDesk({ subscription, demo, onRefresh }: MembershipDeskProps) {
  const { t } = useTranslation(["membership", "common"]);
  const billing = demo ? localBilling : storeBilling;
  const { offers, buy, restore, manage, running, note, failure } = useBilling(billing, demo ? "local" : "store");
  const [chosen, setChosen] = useState<MembershipPlan>();
  const offer = offers.data?.find(({ plan }) => plan === chosen) ?? offers.data?.[0];
  // A member changes plan in the store: a second purchase could run beside the first.
  const current = subscription?.active ? subscription : undefined;
  const selling = billing !== null && !current;
  const control = (name: string) => ({ needsNetwork: true, busy: running === name, disabled: !!running });

  return (
    <PageFrame
      onRefresh={onRefresh}
      actions={
        selling && offer ? (
          <Button label={t(`buy.${offer.plan}`, offer)} {...control("buy")} onPress={() => buy(offer.plan)} />
        ) : undefined
      }
    >
      {!!failure && <Banner tone="danger" message={describeBillingFailure(failure)} />}
      {note && <Banner {...note} />}
      <StatusCard subscription={subscription} />
      {!billing && !current && <Banner tone="accent" message={t("phoneOnly")} />}
      {selling && offers.isPending && <SkeletonCards count={3} />}
      {selling && !offers.isPending && !offer && (
        <Banner tone="warning" message={t("noPlans")} action={{ label: t("common:retry"), onPress: offers.refetch }} />
      )}
      {selling && <PlanList offers={offers.data ?? []} chosen={offer?.plan} onChoose={setChosen} />}
      <Text variant="caption" color="inkSoft">
        {t(demo ? "demoTerms" : "renewalTerms")}
      </Text>
      {current?.store === "local" && (
        <Button
          variant="outlined"
          label={t("endDemo")}
          {...control("manage")}
          onPress={() => manage(() => setLocalEntitlement(null))}
        />
      )}
      {current && current.store === THIS_STORE && (
        <Button
          variant="outlined"
          label={t("manage")}
          {...control("manage")}
          onPress={() => manage(async () => storeBilling?.manage(current.plan))}
        />
      )}
      <Column gap="none">
        {billing && <Button variant="quiet" label={t("restore")} {...control("restore")} onPress={restore} />}
        <LegalLinks />
      </Column>
    </PageFrame>
  );
}
