import type { MembershipPlan } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Card, CheckRow, Column, Text } from "../../../components/ui";
import type { PlanOffer } from "../services/Billing";

type PlanListProps = { offers: PlanOffer[]; chosen?: MembershipPlan; onChoose: (plan: MembershipPlan) => void };

export function PlanList({ offers, chosen, onChoose }: PlanListProps) {
  const { t } = useTranslation("membership");
  return (
    <Column role="radiogroup">
      {offers.map(({ plan, price }) => (
        <Card key={plan} selected={plan === chosen}>
          <CheckRow
            radio
            label={t(`plans.${plan}`)}
            detail={t(`billed.${plan}`)}
            checked={plan === chosen}
            onChange={() => onChoose(plan)}
            trailing={
              <Text variant="heading" tabular>
                {price}
              </Text>
            }
          />
        </Card>
      ))}
    </Column>
  );
}
