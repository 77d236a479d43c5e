import { limits, thumbUrlOf } from "@nightlife/contract";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge, Column, Icon, IconButton, Picture, ProgressBar, Row, Tappable, Text } from "../../../components/ui";
import { opacity, radius, sizes, space } from "../../../constants/tokens";
import { themedStyles } from "../../../hooks";
import { TileRows } from "../../media/components/TileRows";
import {
  addDraftPhotos,
  moveDraftPhoto,
  removeDraftPhoto,
  useUploads,
  type DraftPhoto,
} from "../services/postDraft.service";

type DraftPhotosProps = { photos: DraftPhoto[] };

export function DraftPhotos({ photos }: DraftPhotosProps) {
  const { t } = useTranslation(["feed", "media"]);
  const styles = useStyles();
  const uploads = useUploads();
  const [chosenKey, choose] = useState<string>();
  const chosen = photos.findIndex(({ key }) => key === chosenKey);
  const nameOf = (index: number) => t("media:photoOf", { number: index + 1, total: photos.length });

  const tiles = photos.map(({ key, uri, url }, index) => (
    <Tappable
      key={key}
      aria-label={uploads[key]?.failure ? `${nameOf(index)}, ${t("compose.failed")}` : nameOf(index)}
      accessibilityState={{ selected: index === chosen }}
      aria-pressed={index === chosen}
      onPress={() => choose(index === chosen ? undefined : key)}
    >
      <Picture
        url={url ? thumbUrlOf(url) : uri}
        recyclingKey={key}
        width="100%"
        aspectRatio={1}
        style={!url && styles.unsent}
      />
      <View style={[styles.cover, index === chosen && styles.chosen]}>
        {!url &&
          (uploads[key]?.failure ? (
            <Badge tone="danger" label={t("compose.failed")} />
          ) : (
            <ProgressBar label={t("compose.uploading", { number: index + 1 })} value={uploads[key]?.progress ?? 0} />
          ))}
      </View>
    </Tappable>
  ));
  const add = (
    <Tappable key="add" style={styles.add} onPress={addDraftPhotos}>
      <Icon icon={ImagePlus} color="accentInk" size={sizes.iconLarge} />
      <Text variant="caption" bold center color="accentInk">
        {t("compose.addPhotos")}
      </Text>
    </Tappable>
  );

  return (
    <Column gap="xs">
      <Row>
        <Text variant="caption" bold grow>
          {t("compose.photos")}
        </Text>
        <Text variant="caption" tabular color="inkSoft">
          {photos.length}/{limits.postImages}
        </Text>
      </Row>
      <TileRows columns={3} tiles={photos.length < limits.postImages ? [...tiles, add] : tiles} />
      {photos.length > 0 && (
        <Row style={styles.tools}>
          <Text variant="caption" color="inkSoft" grow>
            {chosen < 0 ? t("compose.arrangeHint") : nameOf(chosen)}
          </Text>
          {chosenKey && chosen >= 0 && (
            <>
              <IconButton
                variant="tinted"
                icon={ArrowLeft}
                label={t("compose.earlier")}
                disabled={chosen === 0}
                onPress={() => moveDraftPhoto(chosen, chosen - 1)}
              />
              <IconButton
                variant="tinted"
                icon={ArrowRight}
                label={t("compose.later")}
                disabled={chosen === photos.length - 1}
                onPress={() => moveDraftPhoto(chosen, chosen + 1)}
              />
              <IconButton
                variant="tinted"
                icon={Trash}
                color="danger"
                label={t("compose.removePhoto")}
                onPress={() => removeDraftPhoto(chosenKey)}
              />
            </>
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  add: {
    alignItems: "center",
    aspectRatio: 1,
    backgroundColor: colors.fill,
    borderRadius: radius.control,
    gap: space.xs,
    justifyContent: "center",
    padding: space.xs,
  },
  chosen: { borderColor: colors.accentInk, borderWidth: space.xs },
  cover: {
    borderRadius: radius.control,
    inset: 0,
    justifyContent: "flex-end",
    padding: space.xs,
    position: "absolute",
  },
  tools: { minHeight: sizes.touch },
  unsent: { opacity: opacity.disabled },
}));
