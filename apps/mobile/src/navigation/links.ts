import { findFocusedRoute, getPathFromState, getStateFromPath } from "@react-navigation/native";
import { LINK_BASE } from "../constants/environment";
import { isTabPage, TAB_PAGES, tabNameOf, type PageName, type PageParams } from "./params";
import { PATHS, PATHS_BY_TAB } from "./paths";

const config = { screens: PATHS } as Parameters<typeof getStateFromPath<PageParams>>[1];

export const PAGE_NAMES = Object.keys(PATHS) as PageName[];

export const homeTabOf = (page: string) => TAB_PAGES.find((tab) => page in PATHS_BY_TAB[tab]) ?? "Home";

/** The navigation state for a path: its page, on top of its tab's first page so that there is a way back. */
export function stateOfPath(path: string) {
  const page = getStateFromPath(path.replace(/^\/?app(?=$|[/?])/, ""), config)?.routes[0];
  if (!page) return undefined;
  const tab = homeTabOf(page.name);
  const routes = isTabPage(page.name) ? [{ name: tab }] : [{ name: tab }, { name: page.name, params: page.params }];
  return { routes: [{ name: tabNameOf(tab), state: { index: routes.length - 1, routes } }] };
}

export function pathOfState(state: Parameters<typeof getPathFromState>[0]) {
  const { name = "Home", params } = findFocusedRoute(state) ?? {};
  // A tab that has only just opened has no stack of its own yet.
  const tab = TAB_PAGES.find((page) => tabNameOf(page) === name);
  return LINK_BASE + getPathFromState({ routes: [tab ? { name: tab } : { name, params }] }, config);
}
