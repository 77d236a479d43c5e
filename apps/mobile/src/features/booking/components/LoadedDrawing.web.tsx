import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Placard } from "../../../components/feedback";
import { themedStyles } from "../../../hooks";
import { loadSkia } from "../services/loadSkia";
import type { PlanDrawingProps } from "./PlanDrawing";

/** A browser has to download Skia before anything that imports it. */
export function LoadedDrawing(props: PlanDrawingProps) {
  const { t } = useTranslation(["booking", "common"]);
  const styles = useStyles();
  const focused = useIsFocused();
  const [Drawing, setDrawing] = useState<ComponentType<PlanDrawingProps>>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) return;
    loadSkia()
      .then(() => import("./PlanDrawing"))
      .then(
        ({ PlanDrawing }) => setDrawing(() => PlanDrawing),
        () => setFailed(true),
      );
  }, [failed]);

  // A hidden page's canvas has no size, which Skia throws on.
  if (Drawing) return focused && <Drawing {...props} />;
  const retry = { label: t("common:retry"), onPress: () => setFailed(false) };
  return (
    <View style={styles.cover}>
      <Placard
        title={t(failed ? "map.failed" : "map.loading")}
        message={t("map.useList")}
        action={failed ? retry : undefined}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { backgroundColor: colors.fill, flex: 1, justifyContent: "center", zIndex: 1 },
}));
