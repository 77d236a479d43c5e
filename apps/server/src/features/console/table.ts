import type { ConsoleRoute } from "./kit/route";
import { eventPages } from "./pages/event";
import { eventListPages } from "./pages/events";
import { floorPlanPages } from "./pages/floorPlan";
import { logPages } from "./pages/log";
import { menuPages } from "./pages/menu";
import { moneyPages } from "./pages/money";
import { partyPages } from "./pages/parties";
import { peoplePages } from "./pages/people";
import { performerPages } from "./pages/performers";
import { reportPages } from "./pages/reports";
import { signInPages } from "./pages/signIn";
import { staffPages } from "./pages/staff";
import { statementPages } from "./pages/statements";
import { supportPages } from "./pages/support";
import { tablePages } from "./pages/tables";
import { tierPages } from "./pages/tiers";
import { venuePages } from "./pages/venues";

/** Every route of the console, each with its access rule. Nothing else is mounted. */
export const consoleTable: ConsoleRoute[] = [
  signInPages,
  venuePages,
  floorPlanPages,
  menuPages,
  staffPages,
  eventListPages,
  eventPages,
  performerPages,
  tablePages,
  tierPages,
  partyPages,
  peoplePages,
  supportPages,
  reportPages,
  moneyPages,
  statementPages,
  logPages,
].flat();
