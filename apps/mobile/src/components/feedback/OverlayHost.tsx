import { useEffect, useId } from "react";
import { create } from "zustand";
import { ConfirmDialog } from "./ConfirmDialog";
import { ToastBar } from "./ToastBar";

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

type OverlayHostProps = { inSheet?: boolean };

/** Draws the toast and the dialog. A sheet covers the app's own host, so it brings one, and the newest draws. */
export function OverlayHost({ inSheet }: OverlayHostProps) {
  const id = useId();
  const isNewest = useHosts(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: inSheet ? [...ids, id] : [id, ...ids] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, inSheet]);

  return (
    isNewest && (
      <>
        <ToastBar />
        <ConfirmDialog inSheet={inSheet} />
      </>
    )
  );
}
