import { Children, createContext, type ReactNode } from "react";
import { Row } from "../components/ui/Row";

/** The button that every page's header has, if any. */
export const SharedHeaderButton = createContext<ReactNode>(null);

/** A `headerRight` option. With no buttons there is none, since iOS 26 draws a glass pill around an empty one. */
export function headerActions(shared: ReactNode, own?: ReactNode) {
  if (Children.toArray([shared, own]).length === 0) return undefined;
  return function HeaderActions() {
    return (
      <Row gap="none">
        {shared}
        {own}
      </Row>
    );
  };
}
