import type { ReactNode } from "react";
import { Card } from "../../../components/ui";
import { space } from "../../../constants/tokens";

type LinkGroupProps = { children: ReactNode };

export function LinkGroup({ children }: LinkGroupProps) {
  return (
    <Card gap="none" style={{ paddingVertical: space.xs }}>
      {children}
    </Card>
  );
}
