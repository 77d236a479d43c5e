import type { StoredImage } from "@nightlife/contract";
import { useTranslation } from "react-i18next";
import { Picture, Tappable } from "../../../components/ui";
import { go } from "../../../navigation";
import { TileRows } from "./TileRows";

const TALLEST = 4 / 5;
const WIDEST = 2;

type PhotoGridProps = { images: StoredImage[] };

/** One photo keeps its shape, two or four make a square grid of two, and the rest go three to a row. */
export function PhotoGrid({ images }: PhotoGridProps) {
  const { t } = useTranslation("media");
  const total = images.length;
  const urls = images.map(({ url }) => url);
  const tiles = images.map(({ url, thumbUrl, placeholder, width, height }, index) => (
    <Tappable
      key={index}
      aria-label={t("photoOf", { number: index + 1, total })}
      onPress={() => go.to("Photos", { urls, index })}
    >
      <Picture
        url={total === 1 ? url : thumbUrl}
        placeholder={{ uri: placeholder }}
        placeholderContentFit="cover"
        width="100%"
        aspectRatio={total === 1 ? Math.min(WIDEST, Math.max(TALLEST, width / height)) : 1}
      />
    </Tappable>
  ));
  return <TileRows columns={total === 4 ? 2 : Math.min(total, 3)} tiles={tiles} />;
}
