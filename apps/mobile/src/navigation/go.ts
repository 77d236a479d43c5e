import type { Destination } from "@nightlife/contract";
import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from "@react-navigation/native";
import { isTabPage, tabNameOf, type PageName, type PageTarget } from "./params";

export const navigationRoot = createNavigationContainerRef<ParamListBase>();

export function isShowing(name: string, params?: object) {
  const current = navigationRoot.isReady() ? navigationRoot.getCurrentRoute() : undefined;
  return current?.name === name && JSON.stringify(current.params) === JSON.stringify(params);
}

function openPage(name: PageName, params?: object) {
  // A double tap opens one page.
  if (isShowing(name, params)) return;
  const current = navigationRoot.getCurrentRoute();
  if (!isTabPage(name)) return navigationRoot.dispatch(StackActions.push(name, params));
  if (current && !isTabPage(current.name)) navigationRoot.dispatch(StackActions.popToTop());
  navigationRoot.dispatch(CommonActions.navigate(tabNameOf(name), { screen: name, pop: true }));
}

/** Moves within the tab that is showing. It works outside components too. */
export const go = {
  /** Pushes a page. A tab's first page switches to that tab. */
  to: <Name extends PageName>(...[name, params]: PageTarget<Name>) => openPage(name, params),

  /** Swaps the page that is showing, so that Back skips it. */
  replace: <Name extends PageName>(...[name, params]: PageTarget<Name>) =>
    isTabPage(name) ? openPage(name) : navigationRoot.dispatch(StackActions.replace(name, params)),

  /** Goes back to this page if it is in the stack, and otherwise swaps the page that is showing for it. */
  backTo: <Name extends PageName>(...[name, params]: PageTarget<Name>) =>
    isTabPage(name) ? openPage(name) : navigationRoot.dispatch(StackActions.popTo(name, params)),

  /** Ends a flow: leaves only the tab's first page under this one. */
  resetTo: <Name extends PageName>(...[name, params]: PageTarget<Name>) => {
    if (!isTabPage(navigationRoot.getCurrentRoute()?.name ?? "")) navigationRoot.dispatch(StackActions.popToTop());
    openPage(name, params);
  },

  back: () => navigationRoot.goBack(),

  /** Opens what a notice or a push notification points to. */
  open: ({ screen, id = "" }: Destination) => {
    const targets: Record<Destination["screen"], [PageName, object?]> = {
      outing: ["Outing", { outingId: id }],
      bill: ["Bill", { outingId: id }],
      request: ["PayRequest", { requestId: id }],
      thread: ["Thread", { threadId: id }],
      event: ["Event", { eventId: id }],
      map: ["VenueMap", { eventId: id }],
      table: ["FloorTable", { outingId: id }],
      orders: ["Orders"],
      tickets: ["MyTickets"],
      coupons: ["Coupons"],
    };
    openPage(...targets[screen]);
  },
};
