import { useTranslation } from "react-i18next";
import { Modal, ScrollView, View } from "react-native";
import { radius, sizes, space } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { useQuestion } from "./confirm";

export function ConfirmDialog() {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const { asked } = useQuestion();
  if (!asked) return null;
  const { title, message, confirmLabel, cancelLabel = t("cancel"), danger, answer } = asked;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim}>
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
  scrim: { alignItems: "center", backgroundColor: colors.scrim, flex: 1, justifyContent: "center", padding: space.xl },
  words: { gap: space.sm, paddingBottom: space.sm },
}));
