import { useTranslation } from "react-i18next";
import { Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { radius, sizes, space } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { useQuestion } from "./confirm";

type ConfirmDialogProps = { inSheet?: boolean };

export function ConfirmDialog({ inSheet }: ConfirmDialogProps) {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const { asked } = useQuestion();
  if (!asked) return null;
  const { title, message, confirmLabel, cancelLabel = t("cancel"), danger, answer } = asked;
  const dialog = (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.words}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {!!message && <Text color="inkSoft">{message}</Text>}
        </ScrollView>
        <Button label={confirmLabel} variant={danger ? "danger" : "filled"} onPress={() => answer(true)} />
        <Button label={cancelLabel} variant="outlined" onPress={() => answer(false)} />
      </View>
    </View>
  );
  // On iOS, closing a modal that has another over it closes only the upper one, and the app is left covered.
  if (inSheet && Platform.OS === "ios") return dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      {dialog}
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radius.sheet,
    borderWidth: sizes.line,
    gap: space.sm,
    maxHeight: "85%",
    maxWidth: sizes.dialogWidth,
    padding: space.lg,
    width: "100%",
  },
  scrim: { alignItems: "center", backgroundColor: colors.scrim, justifyContent: "center", padding: space.xl },
  words: { gap: space.sm, paddingBottom: space.sm },
}));
