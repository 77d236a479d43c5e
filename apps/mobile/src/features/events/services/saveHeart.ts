import { toast } from "../../../components/feedback";

type Heart = { save: (on: boolean) => Promise<unknown>; onSettled: (on: boolean) => void };

/** For each heart with a call under way: what its last tap asked for. */
const wanted = new Map<string, boolean>();

/** Sends quick taps in turn, so that the server ends on the last. After a failure it settles on what was saved. */
export async function saveHeart(id: string, on: boolean, { save, onSettled }: Heart) {
  const underWay = wanted.has(id);
  wanted.set(id, on);
  if (underWay) return;

  let saved = !on;
  try {
    while (saved !== wanted.get(id)) {
      await save(!saved);
      saved = !saved;
    }
  } catch (error) {
    toast.failure(error);
  }
  wanted.delete(id);
  onSettled(saved);
}
