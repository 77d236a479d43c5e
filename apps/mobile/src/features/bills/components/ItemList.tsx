import type { Bill } from "@nightlife/contract";
import { Fragment } from "react";
import { Column, Divider, Text } from "../../../components/ui";
import { useFirstFew } from "../../outings/hooks/useFirstFew";
import { ItemRow } from "./ItemRow";

type ItemListProps = { bill: Bill; onPress: (itemId: string) => void; empty: string };

/** Questioned items, then the newest; voided ones last. */
export function ItemList({ bill, onPress, empty }: ItemListProps) {
  const newest = [...bill.items].reverse();
  const [items, more] = useFirstFew([
    ...newest.filter(({ questionedBy }) => questionedBy.length > 0),
    ...newest.filter(({ questionedBy }) => questionedBy.length === 0),
    ...bill.voidedItems,
  ]);
  if (items.length === 0) return <Text color="inkSoft">{empty}</Text>;
  return (
    <Column gap="none">
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <ItemRow bill={bill} item={item} onPress={onPress} />
        </Fragment>
      ))}
      {more}
    </Column>
  );
}
