import { mediaUrl } from "@nightlife/contract";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutRectangle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, Row, Text } from "../../../components/ui";
import { space } from "../../../constants/tokens";
import { themedStyles } from "../../../hooks";
import { go, type PageProps } from "../../../navigation";
import { PhotoPager } from "../components/PhotoPager";

export function PhotosPage({ urls: given = [], index: first }: PageProps<"Photos">) {
  const { t } = useTranslation(["media", "common"]);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A link can name any address, and only our own pictures are shown.
  const urls = given.filter((url) => mediaUrl.safeParse(url).success);
  const [index, setIndex] = useState(urls[first] ? first : 0);
  const [stage, setStage] = useState<LayoutRectangle>();

  return (
    <View style={[styles.page, { paddingBottom: insets.bottom, paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <Row style={styles.bar}>
        <IconButton icon={X} color="white" label={t("common:close")} onPress={go.back} />
      </Row>
      <View style={styles.page} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
        {urls.length === 0 && (
          <Text center color="white">
            {t("common:unavailable")}
          </Text>
        )}
        {stage && <PhotoPager urls={urls} index={index} onIndex={setIndex} width={stage.width} height={stage.height} />}
      </View>
      {urls.length > 1 && (
        <Row justify="center" gap="xl" style={styles.bar}>
          <IconButton
            icon={ChevronLeft}
            color="white"
            label={t("previous")}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Text color="white" tabular aria-live="polite">
            {index + 1} / {urls.length}
          </Text>
          <IconButton
            icon={ChevronRight}
            color="white"
            label={t("next")}
            disabled={index === urls.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { padding: space.sm },
  page: { backgroundColor: colors.black, flex: 1 },
}));
