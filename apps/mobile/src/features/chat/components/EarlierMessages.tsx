import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button } from "../../../components/ui";
import { sizes } from "../../../constants/tokens";
import { useColors } from "../../../hooks";

type EarlierMessagesProps = { failed: boolean; onRetry: () => void };

/** Tops a thread that goes further back. */
export function EarlierMessages({ failed, onRetry }: EarlierMessagesProps) {
  const { t } = useTranslation("chat");
  const { inkSoft } = useColors();
  return (
    <View style={styles.line}>
      {failed ? (
        <Button variant="quiet" compact label={t("olderFailed")} onPress={onRetry} />
      ) : (
        <ActivityIndicator aria-hidden color={inkSoft} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: "center", minHeight: sizes.touch } });
