import { tableRequestWording, type TableRequestKind } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Picture, Row, Text } from "../../../components/ui";
import { radius, sizes, space } from "../../../constants/tokens";
import { themedStyles, useLanguage } from "../../../hooks";
import { REQUEST_ICONS } from "./requestIcons";

type BubbleProps = { mine: boolean; text?: string; photoUrl?: string | null; request?: TableRequestKind };

const PHOTO_SIDE = sizes.portraitLarge * 3;

export function Bubble({ mine, text, photoUrl, request }: BubbleProps) {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const language = useLanguage();
  const ink = mine ? "onAccent" : "ink";
  const words = request ? tableRequestWording[request][language] : text;
  return (
    <View style={[styles.stack, mine && styles.stackMine]}>
      {!!photoUrl && <Picture url={photoUrl} label={t("photo")} width={PHOTO_SIDE} height={PHOTO_SIDE} corner="card" />}
      {!!words && (
        <Row style={[styles.bubble, mine && styles.bubbleMine]}>
          {request && <Icon icon={REQUEST_ICONS[request]} color={ink} />}
          <Text color={ink} bold={!!request} testID="said" style={styles.words}>
            {words}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    backgroundColor: colors.fill,
    borderRadius: radius.sheet,
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  bubbleMine: { backgroundColor: colors.accent },
  stack: { alignItems: "flex-start", gap: space.xs, maxWidth: "100%" },
  stackMine: { alignItems: "flex-end" },
  // Lets a browser break a long link.
  words: { minWidth: 0 },
}));
