import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TOAST_MS } from "../../constants/timing";
import { radius, sizes, space } from "../../constants/tokens";
import { themedStyles } from "../../hooks/themedStyles";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { useToast } from "./toast";

/** Sits under the header, where neither the keyboard nor the action bar hides it. */
export function ToastBar() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { shown } = useToast();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState({ shown: undefined }), TOAST_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <View style={[styles.layer, { top: top + sizes.control + space.xl }]}>
      <Row role="alert" style={styles.toast}>
        <Icon icon={shown.failed ? CircleAlert : CircleCheck} color="ground" />
        <Text color="ground">{shown.message}</Text>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { alignItems: "center", left: space.lg, pointerEvents: "none", position: "absolute", right: space.lg },
  toast: { backgroundColor: colors.ink, borderRadius: radius.card, maxWidth: "100%", padding: space.md },
}));
