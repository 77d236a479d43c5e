import { api, formatYuan, type Outing } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Column, SectionHeading, SwitchRow } from "../../../components/ui";
import { useOnline } from "../../../hooks";
import { useOutingWrite } from "../hooks/useOutingWrite";
import { hasLockedTable, isBeforeEvent } from "../services/standing";

type JoiningSwitchesProps = { outing: Outing };

export function JoiningSwitches({ outing }: JoiningSwitchesProps) {
  const { t } = useTranslation("outings");
  const online = useOnline();
  const change = useOutingWrite(api.changeOuting);
  const params = { id: outing.id };
  const locked = hasLockedTable(outing);
  // A switch moves at once, and moves back if the server refuses.
  const { visibility, sharesEnabled } = { ...outing, ...(change.isPending && change.variables.body) };
  const isPublic = visibility === "public";

  return (
    <Column gap="none">
      <SectionHeading title={t("settings.heading")} />
      <SwitchRow
        label={t("settings.public")}
        detail={t(!locked ? "settings.needsTable" : isPublic ? "settings.publicOn" : "settings.publicOff")}
        value={isPublic}
        disabled={!locked || !online}
        onChange={(on) => change.send({ params, body: { visibility: on ? "public" : "private" } })}
      />
      {locked && isBeforeEvent(outing) && (
        <SwitchRow
          label={t("settings.shares")}
          detail={
            outing.sharesEnabled
              ? t("settings.sharesOn", { amount: formatYuan(outing.shareFen) })
              : t("settings.sharesOff")
          }
          value={sharesEnabled}
          disabled={!online}
          onChange={(on) => change.send({ params, body: { sharesEnabled: on } })}
        />
      )}
    </Column>
  );
}
