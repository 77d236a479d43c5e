import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { sizes, space } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { useOnline } from "../../hooks/useOnline";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";

export function OfflineBanner() {
  const { t } = useTranslation("common");
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="status" aria-live="polite" justify="center" style={styles.banner}>
      <Icon icon={WifiOff} color="warning" size={sizes.iconSmall} />
      <Text variant="caption" color="warning">
        <Text variant="caption" bold color="warning">
          {t("offline")}
        </Text>
        {` · ${t("offlineDetail")}`}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { backgroundColor: colors.warningTint, paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
