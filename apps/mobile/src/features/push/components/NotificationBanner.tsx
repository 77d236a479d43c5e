import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../../components/ui/IconButton";
import { Row } from "../../../components/ui/Row";
import { Tappable } from "../../../components/ui/Tappable";
import { Text } from "../../../components/ui/Text";
import { radius, sizes, space } from "../../../constants/tokens";
import { themedStyles } from "../../../hooks";
import { go } from "../../../navigation/go";
import type { PushNotification } from "../services/Push";

type NotificationBannerProps = { notification: PushNotification; onGone: (nothing: undefined) => void };

const SHOW_FOR_MS = 6_000;

/** A notification that arrives while the app is open. */
export function NotificationBanner({ notification, onGone }: NotificationBannerProps) {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const timer = setTimeout(() => onGone(undefined), SHOW_FOR_MS);
    return () => clearTimeout(timer);
  }, [notification, onGone]);

  function open() {
    onGone(undefined);
    if (notification.opens) go.open(notification.opens);
  }

  return (
    <Row gap="none" aria-live="polite" style={[styles.banner, { top: top + space.sm }]}>
      <Tappable onPress={open} style={styles.words}>
        <Text bold numberOfLines={1}>
          {notification.title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {notification.body}
        </Text>
      </Tappable>
      <IconButton icon={X} label={t("close")} onPress={() => onGone(undefined)} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentInk,
    borderRadius: radius.card,
    borderWidth: sizes.line,
    left: space.sm,
    position: "absolute",
    right: space.sm,
  },
  words: { flex: 1, padding: space.md },
}));
