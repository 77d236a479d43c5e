import { NavigationContext } from "@react-navigation/native";
import { useContext, useLayoutEffect, type ReactNode } from "react";
import { headerActions, SharedHeaderButton } from "./headerActions";

type PageHeaderProps = { title?: string; /** Icon buttons. */ children?: ReactNode };

/** Render it anywhere in a page to change the header's title or to add buttons to it. */
export function PageHeader({ title, children }: PageHeaderProps) {
  const navigation = useContext(NavigationContext);
  const shared = useContext(SharedHeaderButton);
  useLayoutEffect(() => {
    navigation?.setOptions({ ...(title && { title }), headerRight: headerActions(shared, children) });
  }, [navigation, shared, title, children]);
  return null;
}
