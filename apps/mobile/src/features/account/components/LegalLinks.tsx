import { useTranslation } from "react-i18next";
import { Button, Row } from "../../../components/ui";
import { LEGAL_PAGES, openLegalPage } from "../services/legal.service";

export function LegalLinks() {
  const { t } = useTranslation("account");
  return (
    <Row justify="center" wrap>
      {LEGAL_PAGES.map((page) => (
        <Button key={page} variant="quiet" compact label={t(page)} onPress={() => openLegalPage(page)} />
      ))}
    </Row>
  );
}
