import type { NextThing } from "@nightlife/contract";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column } from "../../../components/ui";
import { useServerNow } from "../../../hooks";
import { NextThingCard } from "./NextThingCard";

/** Few enough that the posters stay on the first screen. */
const SHOWN = 2;

type NextThingsProps = { things: NextThing[] };

export function NextThings({ things }: NextThingsProps) {
  const { t } = useTranslation("feed", { keyPrefix: "next" });
  const now = useServerNow();
  const [showsAll, setShowsAll] = useState(false);
  const waiting = things.filter((thing) => !("heldUntil" in thing) || Date.parse(thing.heldUntil) > now);
  if (waiting.length === 0) return null;

  return (
    <Column gap="sm">
      {(showsAll ? waiting : waiting.slice(0, SHOWN)).map((thing, index) => (
        <NextThingCard key={index} thing={thing} now={now} />
      ))}
      {waiting.length > SHOWN && (
        <Button
          variant="outlined"
          compact
          icon={showsAll ? ChevronUp : ChevronDown}
          label={showsAll ? t("fewer") : t("more", { total: waiting.length - SHOWN })}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Column>
  );
}
