import { palettes, type Palette } from "../constants/tokens";
import { useIsDark } from "./useIsDark";

export function useColors(): Palette {
  return useIsDark() ? palettes.dark : palettes.light;
}
