import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, Field } from "../ui";
import { Viewfinder, type ViewfinderProps } from "./Viewfinder";

type QrScannerProps = ViewfinderProps & {
  /** For a page that has a code field of its own. */
  hideTyping?: boolean;
};

/** Reports each QR code that the camera sees, or that is typed, and carries on. */
export function QrScanner({ onCode, paused, hideTyping }: QrScannerProps) {
  const { t } = useTranslation("floor");
  const [typed, setTyped] = useState("");
  const code = typed.normalize("NFKC").trim();
  const blocked = paused || code === "";
  const submit = () => {
    if (!blocked) onCode(code);
  };

  return (
    <Column gap="md">
      <Viewfinder onCode={onCode} paused={paused} />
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
