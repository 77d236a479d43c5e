import { formatYuan } from "@nightlife/contract";
import type { ReactNode } from "react";
import { Column, Text } from "../../../components/ui";
import type { ColorName } from "../../../constants/tokens";

// Beyond this, seven figures break across two lines on a small phone.
const AMOUNT_TEXT_SCALE = 1.2;

type HeadlineProps = { label: string; fen: number; note?: string; color?: ColorName; children?: ReactNode };

/** The one amount that a screen is about. */
export function Headline({ label, fen, note, color, children }: HeadlineProps) {
  return (
    <Column gap="xs" testID="headline">
      <Text color="inkSoft">{label}</Text>
      <Text variant="amount" color={color} maxFontSizeMultiplier={AMOUNT_TEXT_SCALE} aria-live="polite">
        {formatYuan(fen)}
      </Text>
      {children}
      {!!note && (
        <Text variant="caption" color="inkSoft" tabular>
          {note}
        </Text>
      )}
    </Column>
  );
}
