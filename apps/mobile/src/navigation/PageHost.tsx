import { CrashBoundary } from "../components/feedback/CrashBoundary";
import { QueryFrame } from "../components/feedback/QueryFrame";
import { PageEdges } from "../components/ui/PageEdges";
import { loadQrDrawing } from "../components/ui/QrCode";
import { preload, useLoaded } from "../hooks/useLoaded";
import { isTabPage, type PageName } from "./params";
import { pageEntries } from "./registry";
import { StaffOnly } from "./StaffOnly";

const TAB_EDGES = { top: false, bottom: false };
const PUSHED_EDGES = { top: false, bottom: true };
const BARE_EDGES = { top: true, bottom: true };

/** Fetches every page's code ahead, so that pages and passes open at once, and offline. */
export function preloadPages() {
  return Promise.allSettled([...Object.values(pageEntries).map(({ load }) => load), loadQrDrawing].map(preload));
}

type PageHostProps = { route: { name: PageName; params?: object } };

export function PageHost({ route: { name, params } }: PageHostProps) {
  const { load, options, staffOnly } = pageEntries[name];
  const code = useLoaded(load);
  const underHeader = isTabPage(name) ? TAB_EDGES : PUSHED_EDGES;
  const page = <QueryFrame query={code}>{(Page) => <Page {...params} />}</QueryFrame>;
  return (
    <PageEdges value={options?.headerShown === false ? BARE_EDGES : underHeader}>
      {/* A link can give an open page other params, and its state belongs to the old ones. */}
      <CrashBoundary key={JSON.stringify(params)}>{staffOnly ? <StaffOnly>{page}</StaffOnly> : page}</CrashBoundary>
    </PageEdges>
  );
}
