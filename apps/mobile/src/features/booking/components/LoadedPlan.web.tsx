import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Placard } from "../../../components/feedback";
import { themedStyles, useLoaded } from "../../../hooks";
import { loadSkia } from "../services/loadSkia";
import type { PlanProps } from "./PlanViewport";

// A browser has to download Skia before anything that imports it.
const loadPlan = () => loadSkia().then(async () => (await import("./PlanView")).PlanView);

export function LoadedPlan(props: PlanProps) {
  const { t } = useTranslation(["booking", "common"]);
  const styles = useStyles();
  const { data: Plan, error: failed, refetch } = useLoaded(loadPlan);
  if (Plan) return <Plan {...props} />;
  const retry = { label: t("common:retry"), onPress: refetch };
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
