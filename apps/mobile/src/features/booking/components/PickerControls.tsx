import type { TicketTier } from "@nightlife/contract";
import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Column, IconButton, Row, Segments } from "../../../components/ui";
import type { Choices } from "../hooks/useChoices";
import { TableFilters } from "./TableFilters";
import { TierChips } from "./TierChips";

type PickerControlsProps = {
  choices: Choices;
  choose: (changes: Partial<Choices>) => void;
  both: boolean;
  tiers: TicketTier[];
};

export const PickerControls = memo(function PickerControls({ choices, choose, both, tiers }: PickerControlsProps) {
  const { t } = useTranslation("booking");
  const { kind, asList, filter, tierId } = choices;
  return (
    <>
      {both && (
        <Segments
          value={kind}
          onChange={(kind) => choose({ kind })}
          options={[
            { value: "tables", label: t("tables") },
            { value: "seats", label: t("seats.title") },
          ]}
        />
      )}
      <Row gap="xl">
        <Column grow>
          {kind === "tables" ? (
            <TableFilters filter={filter} onChange={(filter) => choose({ filter })} />
          ) : (
            <TierChips tiers={tiers} tierId={tierId} onChange={(tierId) => choose({ tierId })} />
          )}
        </Column>
        <IconButton
          variant="tinted"
          icon={asList ? MapIcon : List}
          label={t(asList ? "map.asMap" : "map.asList")}
          onPress={() => choose({ asList: !asList })}
        />
      </Row>
    </>
  );
});
