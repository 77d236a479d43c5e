import { StyleSheet, View } from "react-native";
import { palettes, radius, space } from "../../constants/tokens";
import { useLoaded } from "../../hooks/useLoaded";
import { QueryFrame } from "../feedback/QueryFrame";

type QrCodeProps = { value: string; label: string; size?: number };

const { black, white } = palettes.light;

export const loadQrDrawing = async () => (await import("react-native-qrcode-svg")).default;

export function QrCode({ value, label, size = 200 }: QrCodeProps) {
  const drawing = useLoaded(loadQrDrawing);
  const blank = <View style={[styles.quietZone, { height: size + 2 * space.xl, width: size + 2 * space.xl }]} />;
  return (
    <QueryFrame inline query={drawing} skeleton={blank}>
      {(Drawing) => (
        <View accessible role="img" aria-label={label} style={styles.quietZone}>
          <Drawing value={value} size={size} color={black} backgroundColor={white} />
        </View>
      )}
    </QueryFrame>
  );
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: "center", backgroundColor: white, borderRadius: radius.card, padding: space.xl },
});
