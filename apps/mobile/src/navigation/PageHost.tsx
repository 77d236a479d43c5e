import { useEffect, useReducer, useState, type ComponentType } from "react";
import { CrashBoundary } from "../components/feedback/CrashBoundary";
import { QueryFrame } from "../components/feedback/QueryFrame";
import { PageEdges } from "../components/ui/PageEdges";
import { CallError } from "../services/api/CallError";
import { PAGE_NAMES } from "./links";
import { isTabPage, type PageName } from "./params";
import { pageEntries } from "./registry";

const TAB_EDGES = { top: false, bottom: false };
const PUSHED_EDGES = { top: false, bottom: true };
const BARE_EDGES = { top: true, bottom: true };

const loaded = new Map<PageName, ComponentType<object>>();

async function loadPage(name: PageName) {
  const entry = pageEntries[name];
  if (!entry) throw new Error(`No feature registers the page ${name}.`);
  loaded.set(name, await entry.load());
}

/** Fetches every page's code ahead, so that pages open at once, and offline. */
export function preloadPages() {
  return Promise.allSettled(PAGE_NAMES.map(loadPage));
}

type PageHostProps = { route: { name: PageName; params?: object } };

export function PageHost({ route: { name, params } }: PageHostProps) {
  const [Page, setPage] = useState(() => loaded.get(name));
  const [error, setError] = useState<unknown>();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (Page) return;
    loadPage(name).then(
      () => setPage(() => loaded.get(name)),
      (cause: unknown) => {
        console.error(cause);
        setError(CallError.local("unreachable"));
      },
    );
  }, [Page, name, attempt]);

  const underHeader = isTabPage(name) ? TAB_EDGES : PUSHED_EDGES;
  return (
    <PageEdges value={pageEntries[name]?.options?.headerShown === false ? BARE_EDGES : underHeader}>
      {/* A link can give an open page other params, and its state belongs to the old ones. */}
      <CrashBoundary key={JSON.stringify(params)}>
        <QueryFrame query={{ data: Page, error, refetch: retry }}>{(Loaded) => <Loaded {...params} />}</QueryFrame>
      </CrashBoundary>
    </PageEdges>
  );
}
