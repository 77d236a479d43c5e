import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button } from "../../../components/ui";
import { sizes } from "../../../constants/tokens";
import { useColors } from "../../../hooks";

const SETTLE_MS = 400;

type EarlierMessagesProps = { failed: boolean; onLoad: () => void };

/** Tops a thread that goes further back. Give it a new `key` with each page. */
export function EarlierMessages({ failed, onLoad }: EarlierMessagesProps) {
  const { t } = useTranslation("chat");
  const { inkSoft } = useColors();
  const line = useRef<View>(null);

  // The list ignores scrolling just after a page arrives, so it misses a reader who is at once back at the top.
  const loadIfInSight = useEffectEvent(() =>
    line.current?.measureInWindow((_x, y, _width, height) => !failed && height > 0 && y > 0 && onLoad()),
  );
  useEffect(() => {
    const settling = setTimeout(loadIfInSight, SETTLE_MS);
    return () => clearTimeout(settling);
  }, []);

  return (
    <View ref={line} collapsable={false} style={styles.line}>
      {failed ? (
        <Button variant="quiet" compact label={t("olderFailed")} onPress={onLoad} />
      ) : (
        <ActivityIndicator aria-hidden color={inkSoft} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: "center", minHeight: sizes.touch } });
