import type { Message } from "@nightlife/contract";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, Icon, Row, Tappable, Text } from "../../../components/ui";
import { space } from "../../../constants/tokens";
import { useDates } from "../../../hooks";
import { go } from "../../../navigation";
import { useChatWords } from "../hooks/useChatWords";

type NoticeLineProps = { message: Message; /** Where notices are all that there is. */ asCard: boolean };

export function NoticeLine({ message, asCard }: NoticeLineProps) {
  const { t } = useTranslation("chat");
  const { lineOf } = useChatWords();
  const dates = useDates();
  const opens = message.notice?.opens;
  const open = opens && (() => go.open(opens));

  if (asCard)
    return (
      <Card onPress={open} style={styles.card}>
        <Row>
          <Column gap="xs" grow>
            <Text>{lineOf(message)}</Text>
            <Text variant="caption" color="inkSoft">
              {dates.time(message.sentAt)}
            </Text>
          </Column>
          {open && <Icon icon={ChevronRight} />}
        </Row>
      </Card>
    );

  const line = (
    <Text variant="caption" color="inkSoft" center style={styles.line}>
      {lineOf(message)}
      {open && <Text variant="caption" bold color="accentInk">{` ${t("view")}`}</Text>}
    </Text>
  );
  return open ? (
    <Tappable onPress={open} style={styles.target}>
      {line}
    </Tappable>
  ) : (
    line
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.xs },
  line: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  target: { justifyContent: "center" },
});
