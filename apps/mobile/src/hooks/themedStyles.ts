import { StyleSheet } from "react-native";
import { palettes, type Palette } from "../constants/tokens";
import { useIsDark } from "./useIsDark";

/** `StyleSheet.create` for both schemes: `const useStyles = themedStyles((colors) => ({ … }))`. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const light = StyleSheet.create<Styles>(build(palettes.light));
  const dark = StyleSheet.create<Styles>(build(palettes.dark));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
