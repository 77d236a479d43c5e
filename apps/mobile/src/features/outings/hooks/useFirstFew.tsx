import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui";

const FIRST_SHOWN = 8;
const MORE_SHOWN = 50;

/** The start of a list that has more of the page below it, and the button that shows more. */
export function useFirstFew<Item>(items: Item[]) {
  const { t } = useTranslation("outings");
  const [count, setCount] = useState(FIRST_SHOWN);
  const hidden = items.length - count;
  const more = hidden > 0 && (
    <Button variant="quiet" label={t("showMore", { hidden })} onPress={() => setCount(count + MORE_SHOWN)} />
  );
  return [items.slice(0, count), more] as const;
}
