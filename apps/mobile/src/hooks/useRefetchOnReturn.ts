import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";

type Refetchable = { isStale: boolean; refetch: (options: { cancelRefetch: boolean }) => unknown };

/** Pages stay mounted under one another, so coming back to one has to ask again. */
export function useRefetchOnReturn({ isStale, refetch }: Refetchable) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (isStale) return navigation?.addListener("focus", () => refetch({ cancelRefetch: false }));
  }, [navigation, isStale, refetch]);
}
