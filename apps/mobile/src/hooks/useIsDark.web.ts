import { create } from "zustand";

// react-native-web's hook reads the query in every render. Chromium then skips the change, and half a page is left behind.
const query = matchMedia("(prefers-color-scheme: dark)");
const useScheme = create(() => ({ dark: query.matches }));
query.addEventListener("change", ({ matches }) => useScheme.setState({ dark: matches }));

export const useIsDark = () => useScheme(({ dark }) => dark);
