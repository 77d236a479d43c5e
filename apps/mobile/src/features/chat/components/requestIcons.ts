import type { TableRequestKind } from "@nightlife/contract";
import type { LucideIcon } from "lucide-react-native";
import Cake from "lucide-react-native/icons/cake";
import Clock from "lucide-react-native/icons/clock";
import Footprints from "lucide-react-native/icons/footprints";
import Martini from "lucide-react-native/icons/martini";
import Snowflake from "lucide-react-native/icons/snowflake";

export const REQUEST_ICONS: Record<TableRequestKind, LucideIcon> = {
  onOurWay: Footprints,
  runningLate: Clock,
  ice: Snowflake,
  anotherRound: Martini,
  birthday: Cake,
};
