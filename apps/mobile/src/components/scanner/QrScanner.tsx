import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLoaded } from "../../hooks";
import { QueryFrame } from "../feedback";
import { Button, Column, Field } from "../ui";
import type { ViewfinderProps } from "./Viewfinder";

// Only staff use the camera, so it stays out of everyone's first download.
const loadViewfinder = async () => (await import("./Viewfinder")).Viewfinder;

type QrScannerProps = ViewfinderProps & {
  /** For a page that has a code field of its own. */
  hideTyping?: boolean;
};

/** Reports each QR code that the camera sees, or that is typed, and carries on. */
export function QrScanner({ onCode, paused, hideTyping }: QrScannerProps) {
  const { t } = useTranslation("common");
  const [typed, setTyped] = useState("");
  const camera = useLoaded(loadViewfinder);
  const code = typed.normalize("NFKC").trim();
  const blocked = paused || code === "";
  const submit = () => {
    if (!blocked) onCode(code);
  };

  return (
    <Column gap="md">
      <QueryFrame inline query={camera}>
        {(Viewfinder) => <Viewfinder onCode={onCode} paused={paused} />}
      </QueryFrame>
      {!hideTyping && (
        <Field
          label={t("scanner.type")}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          selectTextOnFocus
          trailing={<Button compact variant="quiet" label={t("scanner.check")} disabled={blocked} onPress={submit} />}
        />
      )}
    </Column>
  );
}
