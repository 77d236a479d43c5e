import type { ReactNode } from "react";
import { Row } from "../components/ui/Row";
import { DemoClockButton } from "../features/demo/components/DemoClockButton";

type HeaderActionsProps = { children?: ReactNode };

export function HeaderActions({ children }: HeaderActionsProps) {
  return (
    <Row gap="none">
      <DemoClockButton />
      {children}
    </Row>
  );
}
