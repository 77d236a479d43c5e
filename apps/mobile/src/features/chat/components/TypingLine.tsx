import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "../../../components/ui";
import { space, typeScale } from "../../../constants/tokens";
import { useTypist } from "../hooks/useTyping";

/** It keeps its height while empty, so that the messages above don't jump. */
export function TypingLine({ threadId }: { threadId: string }) {
  const { t } = useTranslation("chat");
  const name = useTypist(threadId);
  return (
    <Text variant="caption" color="inkSoft" numberOfLines={1} aria-live="polite" style={styles.line}>
      {name ? t("typing", { name }) : ""}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 0, minHeight: typeScale.caption.lineHeight + space.xs, paddingHorizontal: space.lg },
});
