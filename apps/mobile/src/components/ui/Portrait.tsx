import { firstCharacters } from "@nightlife/contract";
import Crown from "lucide-react-native/icons/crown";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, sizes } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { Icon } from "./Icon";
import { Picture } from "./Picture";
import { Text } from "./Text";

const LOOKS = {
  small: { side: sizes.portraitSmall, variant: "caption" },
  medium: { side: sizes.portrait, variant: "heading" },
  large: { side: sizes.portraitLarge, variant: "amount" },
} as const;

type PortraitProps = {
  person: { nickname: string; avatarUrl: string | null; isMember?: boolean };
  size?: keyof typeof LOOKS;
};

/** A round avatar, or an initial, with a crown for members. */
export function Portrait({ person, size = "medium" }: PortraitProps) {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const { side, variant } = LOOKS[size];
  const initial = firstCharacters(person.nickname, 1).toUpperCase();
  return (
    <View style={[styles.disc, { height: side, width: side }]}>
      {person.avatarUrl ? (
        <Picture url={person.avatarUrl} width={side} height={side} corner="round" />
      ) : initial ? (
        <Text aria-hidden allowFontScaling={false} variant={variant} bold color="accentInk">
          {initial}
        </Text>
      ) : (
        <Icon icon={UserRound} color="accentInk" size={side / 2} />
      )}
      {person.isMember && (
        <View accessible role="img" aria-label={t("member")} style={styles.crown}>
          <Icon icon={Crown} color="warning" filled size={side / 4} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  crown: {
    backgroundColor: colors.warningTint,
    borderColor: colors.surface,
    borderRadius: radius.round,
    borderWidth: sizes.line,
    bottom: -2,
    padding: 2,
    position: "absolute",
    right: -2,
  },
  disc: {
    alignItems: "center",
    backgroundColor: colors.accentTint,
    borderRadius: radius.round,
    justifyContent: "center",
  },
}));
