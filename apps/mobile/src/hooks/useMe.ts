import type { User } from "@nightlife/contract";
import { useSession } from "../services/api/session";

/** The signed-in user. Only for what is mounted while someone is signed in. */
export function useMe(): User {
  const user = useSession((session) => session.user);
  if (!user) throw new Error("useMe was called while signed out.");
  return user;
}
