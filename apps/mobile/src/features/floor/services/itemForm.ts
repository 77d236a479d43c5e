import { api, itemFields, plainYuan, typedYuan, type ItemFields } from "@nightlife/contract";

/** An item as the manager types it: `unitFen` is entered in yuan. */
export const itemForm = itemFields.extend({ unitFen: typedYuan });
export const correctionForm = itemForm.extend(api.voidItem.body.shape);

export const asTyped = ({ name, qty, unitFen }: ItemFields) => ({ name, qty, unitFen: plainYuan(unitFen) });
