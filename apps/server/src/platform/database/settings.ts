import type { Db } from "./tables";

export async function readSetting(db: Db, name: string): Promise<string | undefined> {
  return (await db.selectFrom("settings").select("value").where("name", "=", name).executeTakeFirst())?.value;
}

/** Stores the value unless one is there already. Says whether it did. */
export async function claimSetting(db: Db, name: string, value: string): Promise<boolean> {
  const insert = db
    .insertInto("settings")
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing());
  return (await insert.returning("name").executeTakeFirst()) !== undefined;
}
