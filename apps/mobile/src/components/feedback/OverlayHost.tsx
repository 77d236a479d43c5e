import { useEffect, useId } from "react";
import { create } from "zustand";
import { ConfirmDialog } from "./ConfirmDialog";
import { ToastBar } from "./ToastBar";

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Draws the toast and the dialog. A sheet covers the app's own host, so it brings one, and the newest draws. */
export function OverlayHost() {
  const id = useId();
  const isNewest = useHosts(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  return (
    isNewest && (
      <>
        <ToastBar />
        <ConfirmDialog />
      </>
    )
  );
}
