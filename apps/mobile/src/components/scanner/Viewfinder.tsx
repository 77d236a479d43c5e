import { CameraView, useCameraPermissions } from "expo-camera";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState, Linking, Platform, StyleSheet, View } from "react-native";
import { radius, sizes, space } from "../../constants/tokens";
import { themedStyles, useOnTop } from "../../hooks";
import { Placard } from "../feedback";
import { Card } from "../ui";
import { prepareDecoder } from "./prepareDecoder";

// A code counts again only once it has been out of sight for this long.
const REPEAT_MS = 2500;

export type ViewfinderProps = { onCode: (code: string) => void; paused?: boolean };

export function Viewfinder({ onCode, paused }: ViewfinderProps) {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const onTop = useOnTop();
  const [permission, ask, recheck] = useCameraPermissions();
  const [camera, setCamera] = useState<"preparing" | "ready" | "failed">("preparing");
  const lastSeen = useRef({ code: "", at: 0 });

  useEffect(() => {
    if (camera !== "preparing" || !permission?.granted) return;
    prepareDecoder().then(
      () => setCamera("ready"),
      () => setCamera("failed"),
    );
  }, [camera, permission?.granted]);

  useEffect(() => {
    const returning = AppState.addEventListener("change", (state) => state === "active" && void recheck());
    return () => returning.remove();
  }, [recheck]);

  const see = ({ data: code }: { data: string }) => {
    const isRepeat = code === lastSeen.current.code && Date.now() - lastSeen.current.at < REPEAT_MS;
    if (paused && !isRepeat) return;
    lastSeen.current = { code, at: Date.now() };
    if (!isRepeat) onCode(code);
  };

  if (!permission?.granted) {
    const denied = permission?.status === "denied";
    const inBrowser = Platform.OS === "web";
    const action =
      denied && !inBrowser && !permission.canAskAgain
        ? { label: t("scanner.openSettings"), onPress: () => Linking.openSettings() }
        : { label: t("scanner.allow"), onPress: () => ask().catch(() => setCamera("failed")) };
    const howToAllow = t(inBrowser ? "scanner.deniedInBrowser" : "scanner.denied");
    return (
      <Card flush>
        <Placard
          icon={denied ? CameraOff : Camera}
          title={t(denied ? "scanner.off" : "scanner.title")}
          message={denied ? howToAllow : t("scanner.why")}
          action={action}
        />
      </Card>
    );
  }

  if (camera === "failed") {
    const retry = { label: t("retry"), onPress: () => setCamera("preparing") };
    return (
      <Card flush>
        <Placard icon={CameraOff} title={t("scanner.failed")} action={retry} />
      </Card>
    );
  }

  return (
    <View accessible role="img" aria-label={t("scanner.aim")} style={styles.frame}>
      {camera === "ready" && onTop && (
        <CameraView
          barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
          onBarcodeScanned={see}
          onMountError={() => setCamera("failed")}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.target} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: "center",
    aspectRatio: 4 / 3,
    backgroundColor: colors.black,
    borderRadius: radius.card,
    overflow: "hidden",
    padding: space.xl,
  },
  target: {
    aspectRatio: 1,
    borderColor: colors.white,
    borderRadius: radius.sheet,
    borderWidth: sizes.line * 2,
    flex: 1,
  },
}));
