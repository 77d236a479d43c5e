import type { EventSummary } from "@nightlife/contract";
import Music from "lucide-react-native/icons/music";
import { View } from "react-native";
import { Icon, Picture } from "../../../components/ui";
import { radius, sizes } from "../../../constants/tokens";
import { themedStyles } from "../../../hooks";

const PORTRAIT = 3 / 4;

type EventPosterProps = {
  event: Pick<EventSummary, "posterUrl">;
  width?: number | `${number}%`;
  aspectRatio?: number;
  corner?: keyof typeof radius | "none";
};

/** An event's poster, or a note on a tint when it has none. */
export function EventPoster({
  event,
  width = sizes.portraitLarge,
  aspectRatio = PORTRAIT,
  corner = "control",
}: EventPosterProps) {
  const styles = useStyles();
  if (event.posterUrl) return <Picture url={event.posterUrl} width={width} aspectRatio={aspectRatio} corner={corner} />;
  return (
    <View style={[styles.blank, { aspectRatio, borderRadius: corner === "none" ? 0 : radius[corner], width }]}>
      <Icon icon={Music} color="accentInk" size={sizes.iconLarge} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  blank: { alignItems: "center", backgroundColor: colors.accentTint, justifyContent: "center" },
}));
