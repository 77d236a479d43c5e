import type { Platform, Work } from "./scope";

/** A place where a lower feature lets higher ones plug in, so that imports point one way. */
export type Slot<Value> = { name: string; value?: Value };
export type Provision = { slot: Slot<unknown>; value: unknown };

export const slot = <Value>(name: string): Slot<Value> => ({ name });
export const provide = <Value>(slot: Slot<Value>, value: NoInfer<Value>): Provision => ({ slot, value });

export function providedTo<Value>({ provisions }: Platform, slot: Slot<Value>): Value[] {
  return provisions.filter((provision) => provision.slot === slot).map(({ value }) => value as Value);
}

/** News that listeners act on inside the sender's transaction. A listener can refuse, which undoes all of it. */
type Signal<News> = Slot<(work: Work, news: News) => Promise<unknown>>;
export const signal = <News>(name: string): Signal<News> => slot(name);

export async function send<News>(work: Work, signal: Signal<News>, news: NoInfer<News>): Promise<void> {
  for (const listener of providedTo(work.platform, signal)) await listener(work, news);
}
