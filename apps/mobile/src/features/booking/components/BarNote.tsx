import { Column, Row, Text } from "../../../components/ui";
import { sizes } from "../../../constants/tokens";
import { HoldRing } from "../../checkout/components/HoldRing";

type BarNoteProps = { title: string; detail: string; heldUntil?: string; oneLine?: boolean };

/** The two lines above the map's button. A ring adds no height, so the plan doesn't move under the next tap. */
export function BarNote({ title, detail, heldUntil, oneLine }: BarNoteProps) {
  return (
    <Row gap="md" style={{ minHeight: sizes.control }}>
      {!!heldUntil && <HoldRing until={heldUntil} />}
      <Column gap="none" grow aria-live="polite">
        <Text bold>{title}</Text>
        <Text variant="caption" color="inkSoft" numberOfLines={oneLine ? 1 : undefined}>
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
