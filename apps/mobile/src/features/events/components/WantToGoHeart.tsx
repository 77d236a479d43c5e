import type { ListedEvent } from "@nightlife/contract";
import Heart from "lucide-react-native/icons/heart";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/ui";
import { haptics } from "../../../services";
import { setWantToGo } from "../services/wantToGo.service";

type WantToGoHeartProps = { event: Pick<ListedEvent, "id" | "title" | "wantToGo"> };

export function WantToGoHeart({ event: { id, title, wantToGo } }: WantToGoHeartProps) {
  const { t } = useTranslation("events");
  return (
    <IconButton
      icon={Heart}
      selected={wantToGo}
      color={wantToGo ? "danger" : "inkSoft"}
      label={t(wantToGo ? "wantToGo.remove" : "wantToGo.add", { title })}
      onPress={() => {
        haptics.tick();
        void setWantToGo(id, !wantToGo);
      }}
    />
  );
}
