import type { Access, Role } from "@nightlife/contract";
import { refuse } from "./refusal";

/** Who is asking, read from the database on every request. */
export type Viewer = {
  id: string;
  sessionId: string;
  role: Role;
  nickname: string;
  city: string;
  isFeaturedHost: boolean;
};

export const isStaff = ({ role }: { role: Role }) => role !== "user";

export function requireAccess(viewer: Viewer, access: Access): void {
  if ((access === "staff" && !isStaff(viewer)) || (access === "admin" && viewer.role !== "admin")) refuse("forbidden");
}
