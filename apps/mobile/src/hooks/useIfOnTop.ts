import { NavigationContext } from "@react-navigation/native";
import { useContext } from "react";

/** For moving on after a wait: someone who has gone back meanwhile is left on the page that they chose. */
export function useIfOnTop() {
  const navigation = useContext(NavigationContext);
  return (move: () => unknown) => {
    if (navigation?.isFocused() ?? true) move();
  };
}
