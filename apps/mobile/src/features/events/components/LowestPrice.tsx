import { formatYuan } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Text } from "../../../components/ui";
import type { ColorName } from "../../../constants/tokens";

type LowestPriceProps = { fen: number; color: ColorName };

export function LowestPrice({ fen, color }: LowestPriceProps) {
  const { t } = useTranslation("events");
  return (
    <Text variant="caption" bold tabular color={color}>
      {fen === 0 ? t("freeEntry") : t("from", { price: formatYuan(fen) })}
    </Text>
  );
}
