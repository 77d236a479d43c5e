import type { Bill } from "@nightlife/contract";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, Divider, Text } from "../../../components/ui";
import { ItemRow } from "./ItemRow";

const FIRST_SHOWN = 8;
const MORE_SHOWN = 50;

type ItemListProps = { bill: Bill; onPress: (itemId: string) => void; empty: string };

/** Questioned items, then the newest; voided ones last. */
export function ItemList({ bill, onPress, empty }: ItemListProps) {
  const { t } = useTranslation("bills");
  const [shown, setShown] = useState(FIRST_SHOWN);
  const newest = [...bill.items].reverse();
  const items = [
    ...newest.filter(({ questionedBy }) => questionedBy.length > 0),
    ...newest.filter(({ questionedBy }) => questionedBy.length === 0),
    ...bill.voidedItems,
  ];
  if (items.length === 0) return <Text color="inkSoft">{empty}</Text>;
  return (
    <Column gap="none">
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <ItemRow bill={bill} item={item} onPress={onPress} />
        </Fragment>
      ))}
      {items.length > shown && (
        <Button
          variant="quiet"
          label={t("item.more", { total: items.length - shown })}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Column>
  );
}
