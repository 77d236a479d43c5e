import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { Button, Row } from "../../../components/ui";
import { useLanguage } from "../../../hooks";
import { serverUrl } from "../../../services";

export function LegalLinks() {
  const { t } = useTranslation("account");
  const language = useLanguage();
  return (
    <Row justify="center" wrap>
      {(["terms", "privacy"] as const).map((page) => (
        <Button
          key={page}
          variant="quiet"
          compact
          label={t(page)}
          onPress={() => openBrowserAsync(serverUrl(`/${page}?lang=${language}`))}
        />
      ))}
    </Row>
  );
}
