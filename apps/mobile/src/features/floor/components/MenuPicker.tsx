import { formatYuan, type api, type RouteAnswer } from "@nightlife/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Chip, ChipRow, Row, SearchBox, Text } from "../../../components/ui";
import { sizes } from "../../../constants/tokens";

// More than this is found by search or category, not by scrolling.
const MOST_SHOWN = 60;
const FITS_WITHOUT_SEARCH = 8;
// Beyond this, a long price breaks across two lines of a tile.
const PRICE_TEXT_SCALE = 1.25;

const plain = (text: string) => text.normalize("NFKC").toLowerCase();

type MenuItem = RouteAnswer<typeof api.getMenu>["items"][number];
type MenuPickerProps = { menu: MenuItem[]; onPick: (item: MenuItem) => void };

export function MenuPicker({ menu, onPick }: MenuPickerProps) {
  const { t } = useTranslation("floor");
  const [search, setSearch] = useState("");
  const [category, setCategory] = useState("");
  const categories = [...new Set(menu.map((item) => item.category ?? ""))].filter(Boolean);
  const matches = menu.filter(
    (item) => (!category || item.category === category) && plain(item.name).includes(plain(search)),
  );
  return (
    <>
      {menu.length > FITS_WITHOUT_SEARCH && <SearchBox label={t("item.search")} onSearch={setSearch} />}
      {categories.length > 1 && (
        <ChipRow>
          {["", ...categories].map((name) => (
            <Chip
              key={name}
              label={name || t("item.everything")}
              selected={name === category}
              onPress={() => setCategory(name)}
            />
          ))}
        </ChipRow>
      )}
      {matches.length === 0 && <Text color="inkSoft">{t("item.noMatch")}</Text>}
      <Row wrap align="stretch">
        {matches.slice(0, MOST_SHOWN).map((item, index) => (
          <Card key={index} role="button" gap="xs" onPress={() => onPick(item)} style={styles.tile}>
            <Text bold>{item.name}</Text>
            <Text color="inkSoft" tabular maxFontSizeMultiplier={PRICE_TEXT_SCALE}>
              {formatYuan(item.unitFen)}
            </Text>
          </Card>
        ))}
      </Row>
      {matches.length > MOST_SHOWN && (
        <Text variant="caption" color="inkSoft" center>
          {t("item.searchForMore")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: "45%", flexGrow: 1, justifyContent: "space-between", minHeight: sizes.portraitLarge },
});
