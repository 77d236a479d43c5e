import type { FastifyRequest } from "fastify";
import { Refusal, refuse } from "../../platform/refusal";
import type { Platform, Scope } from "../../platform/scope";
import { isStaff, requireAccess, type Viewer } from "../../platform/viewer";
import { authenticator } from "../accounts/sessions";
import { requireVenueStaff } from "../venues/staff";
import type { ConsoleAccess } from "./kit/route";

export const SIGN_IN_PATH = "/console/sign-in";
export const SESSION_COOKIE = "nightlife_console";
export const COOKIE_OPTIONS = { path: "/console", httpOnly: true, sameSite: "lax", signed: true } as const;

/** The member of staff whose cookie this is. Someone demoted or suspended since is signed out. */
export async function viewerOf(platform: Platform, request: FastifyRequest): Promise<Viewer | undefined> {
  const cookie = request.unsignCookie(request.cookies[SESSION_COOKIE] ?? "");
  if (!cookie.valid) return undefined;
  try {
    const viewer = await authenticator.bySession(platform, cookie.value);
    return isStaff(viewer) ? viewer : undefined;
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

export async function admit(
  scope: Scope,
  viewer: Viewer | undefined,
  access: ConsoleAccess,
  id: string,
): Promise<void> {
  if (access === "public") return;
  if (!viewer) refuse("unauthenticated");
  if (access === "admin") requireAccess(viewer, "admin");
  if (access === "venue") await requireVenueStaff(scope, viewer, id);
  if (access === "event") {
    const event = await scope.db.selectFrom("events").select("venueId").where("id", "=", id).executeTakeFirst();
    await requireVenueStaff(scope, viewer, event?.venueId ?? refuse("not_found"));
  }
}
