import type { Thread } from "@nightlife/contract";
import Bell from "lucide-react-native/icons/bell";
import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import Headset from "lucide-react-native/icons/headset";
import UsersRound from "lucide-react-native/icons/users-round";
import { View } from "react-native";
import { Icon, Picture, Portrait } from "../../../components/ui";
import { radius, sizes } from "../../../constants/tokens";
import { themedStyles, useMe } from "../../../hooks";

const ICONS = { outing: UsersRound, manager: ConciergeBell, support: Headset, system: Bell };

/** The other person in a manager thread, an outing's poster, or a sign of the thread's kind. */
export function ThreadEmblem({ thread: { kind, table, outing } }: { thread: Thread }) {
  const styles = useStyles();
  const me = useMe();
  const other = table?.initiator.id === me.id ? table.manager : table?.initiator;
  if (other) return <Portrait person={other} />;
  if (kind === "outing" && outing?.posterUrl)
    return <Picture url={outing.posterUrl} width={sizes.portrait} height={sizes.portrait} corner="card" />;
  return (
    <View style={styles.disc}>
      <Icon icon={ICONS[kind]} color="accentInk" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignItems: "center",
    backgroundColor: colors.accentTint,
    borderRadius: radius.round,
    height: sizes.portrait,
    justifyContent: "center",
    width: sizes.portrait,
  },
}));
