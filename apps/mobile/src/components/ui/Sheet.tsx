import X from "lucide-react-native/icons/x";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MOTION_MS, radius, sizes, space } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { useOnTop } from "../../hooks/useOnTop";
import { useQuestion } from "../feedback/confirm";
import { OverlayHost } from "../feedback/OverlayHost";
import { IconButton } from "./IconButton";
import { AboveKeyboard, ShrinkingScroller } from "./keyboard";
import { Text } from "./Text";

type SheetProps = {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays below the scrolling content. */
  actions?: ReactNode;
};

export function Sheet({ visible, ...props }: SheetProps) {
  // A link or a notification can open another page, which the sheet would go on covering.
  const onTop = useOnTop();
  return visible && onTop ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, children, actions }: Omit<SheetProps, "visible">) {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // react-native-web takes the role from a covered modal, and leaves the rest of its markup.
  const underDialog = useQuestion(({ asked }) => !!asked) && Platform.OS === "web";
  const [rise] = useState(() => new Animated.Value(sizes.control));
  useEffect(() => {
    const motion = Animated.timing(rise, { toValue: 0, duration: MOTION_MS, useNativeDriver: Platform.OS !== "web" });
    motion.start();
    return () => motion.stop();
  }, [rise]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={underDialog}
      onRequestClose={onClose}
    >
      <AboveKeyboard inset={insets.bottom} style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY: rise }] }]}>
          <View style={styles.top}>
            <Text variant="heading" role="heading" grow>
              {title}
            </Text>
            <IconButton icon={X} label={t("close")} onPress={onClose} />
          </View>
          <ShrinkingScroller keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ShrinkingScroller>
          {!!actions && <View style={styles.actions}>{actions}</View>}
        </Animated.View>
      </AboveKeyboard>
      <OverlayHost inSheet />
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  actions: { gap: space.sm, padding: space.lg, paddingTop: 0 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  scrim: { backgroundColor: colors.scrim, flex: 1, justifyContent: "flex-end" },
  sheet: {
    alignSelf: "center",
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    flexShrink: 1,
    maxWidth: sizes.pageWidth,
    width: "100%",
  },
  top: {
    alignItems: "center",
    flexDirection: "row",
    padding: space.sm,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
  },
}));
