import { NavigationContext } from "@react-navigation/native";
import { useContext, useLayoutEffect, type ReactNode } from "react";
import { HeaderActions } from "./HeaderActions";

type PageHeaderProps = { title?: string; /** Icon buttons. */ children?: ReactNode };

/** Render it anywhere in a page to change the header's title or to add buttons to it. */
export function PageHeader({ title, children }: PageHeaderProps) {
  const navigation = useContext(NavigationContext);
  useLayoutEffect(() => {
    navigation?.setOptions({ ...(title && { title }), headerRight: () => <HeaderActions>{children}</HeaderActions> });
  }, [navigation, title, children]);
  return null;
}
