import Users from "lucide-react-native/icons/users";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { Icon, Row } from "../../../components/ui";
import { DIMMED_OPACITY, LOOKS, sameBatch, sameMark, type Mark } from "../services/marks";
import { shortSide } from "../services/plan";
import { PlanText } from "./PlanText";

const MarkLabel = memo(
  function MarkLabel({ mark: { box, label, look, dimmed, capacity } }: { mark: Mark }) {
    const { t } = useTranslation("booking");
    const { ink } = LOOKS[look];
    const side = shortSide(box);
    const room = box.width * 0.84;
    const place = { height: box.height, left: box.x, top: box.y, width: box.width };
    return (
      <View testID={`place ${label}`} style={[styles.place, place, dimmed && styles.dimmed]}>
        <PlanText text={label} color={ink} size={side * 0.36} room={room} />
        {box.shape !== "seat" &&
          (look === "free" ? (
            <Row gap="xs">
              <Icon icon={Users} color={ink} size={side * 0.22} />
              <PlanText text={String(capacity)} color={ink} size={side * 0.26} room={room} />
            </Row>
          ) : (
            <PlanText text={t(`looks.${look}`)} color={ink} size={side * 0.22} room={room} />
          ))}
      </View>
    );
  },
  (before, after) => sameMark(before.mark, after.mark),
);

type MarkLabelsProps = { marks: Mark[]; nameSeats: boolean };

export const MarkLabels = memo(
  function MarkLabels({ marks, nameSeats }: MarkLabelsProps) {
    return marks
      .filter(({ box, look }) => box.shape !== "seat" || nameSeats || look === "mine")
      .map((mark) => <MarkLabel key={mark.id} mark={mark} />);
  },
  (before, after) => before.nameSeats === after.nameSeats && sameBatch(before, after),
);

const styles = StyleSheet.create({
  dimmed: { opacity: DIMMED_OPACITY },
  place: { alignItems: "center", justifyContent: "center", position: "absolute" },
});
