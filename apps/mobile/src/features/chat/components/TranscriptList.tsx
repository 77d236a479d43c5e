import type { Message, Thread } from "@nightlife/contract";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/ui";
import { sizes, space } from "../../../constants/tokens";
import type { useTranscript } from "../hooks/useTranscript";
import type { ChatRow } from "../services/rows";
import { DayLine } from "./DayLine";
import { EarlierMessages } from "./EarlierMessages";
import { NoticeLine } from "./NoticeLine";
import { OutgoingBubble } from "./OutgoingBubble";
import { QuietThread } from "./QuietThread";
import { SentBubble } from "./SentBubble";
import { TypingLine } from "./TypingLine";

type TranscriptListProps = {
  thread: Thread;
  rows: ChatRow[];
  transcript: ReturnType<typeof useTranscript>;
  onChoose: (message: Message) => void;
};

const NEAR_END = sizes.control * 3;
const SETTLE_MS = 600;

export function TranscriptList({ thread, rows, transcript, onChoose }: TranscriptListProps) {
  const { t } = useTranslation("chat");
  const { query, loadOlder, olderFailed } = transcript;
  const list = useRef<FlashListRef<ChatRow>>(null);
  const lastOffset = useRef(0);
  const [readingBack, setReadingBack] = useState(false);
  const toEnd = () => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  // New messages and the keyboard keep the end in view, unless the reader has scrolled away from it.
  const followEnd = () => !readingBack && toEnd();

  const last = rows.at(-1);
  const justWritten = last?.type === "outgoing" ? last.key : undefined;
  useEffect(() => void (justWritten && toEnd()), [justWritten]);
  // While the list measures a new last row it moves its own offset, which is not the reader scrolling.
  const settledAt = useRef(0);
  useEffect(() => void (settledAt.current = Date.now() + SETTLE_MS), [last?.key, last?.type]);

  if (rows.length === 0) return <QuietThread kind={thread.kind} query={query} />;

  function draw(row: ChatRow) {
    if (row.type === "day") return <DayLine at={row.at} />;
    if (row.type === "notice") return <NoticeLine message={row.message} asCard={thread.kind === "system"} />;
    if (row.type === "outgoing") return <OutgoingBubble outgoing={row.outgoing} />;
    return <SentBubble row={row} kind={thread.kind} onChoose={() => onChoose(row.message)} />;
  }

  return (
    <View style={styles.fill} onLayout={followEnd}>
      <FlashList
        ref={list}
        testID="transcript"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => (type === "outgoing" ? "bubble" : type)}
        renderItem={({ item }) => <View style={styles.row}>{draw(item)}</View>}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onContentSizeChange={followEnd}
        onScrollBeginDrag={() => void (settledAt.current = 0)}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          const fromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
          if (fromEnd < NEAR_END) setReadingBack(false);
          else if (Date.now() < settledAt.current && !readingBack) toEnd();
          else if (contentOffset.y < lastOffset.current) setReadingBack(true);
          lastOffset.current = contentOffset.y;
        }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={query.data?.hasOlder ? <EarlierMessages failed={olderFailed} onRetry={loadOlder} /> : null}
      />
      <TypingLine threadId={thread.id} />
      {readingBack && (
        <View style={styles.toLatest}>
          <IconButton icon={ArrowDown} variant="tinted" label={t("toLatest")} onPress={toEnd} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { paddingHorizontal: space.lg, paddingTop: space.xs },
  toLatest: { bottom: space.md, position: "absolute", right: space.lg },
});
