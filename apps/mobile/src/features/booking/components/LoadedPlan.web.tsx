import { useEffect, useState, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Placard } from "../../../components/feedback";
import { themedStyles } from "../../../hooks";
import { loadSkia } from "../services/loadSkia";
import type { PlanProps } from "./PlanViewport";

/** A browser has to download Skia before anything that imports it. */
export function LoadedPlan(props: PlanProps) {
  const { t } = useTranslation(["booking", "common"]);
  const styles = useStyles();
  const [Plan, setPlan] = useState<ComponentType<PlanProps>>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) return;
    loadSkia()
      .then(() => import("./PlanView"))
      .then(
        ({ PlanView }) => setPlan(() => PlanView),
        () => setFailed(true),
      );
  }, [failed]);

  if (Plan) return <Plan {...props} />;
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
  cover: { backgroundColor: colors.fill, flex: 1, justifyContent: "center" },
}));
