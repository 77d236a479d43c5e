import { StyleSheet, View } from "react-native";
import { palettes, radius, space } from "../../constants/tokens";
import { useLoaded } from "../../hooks/useLoaded";

type QrCodeProps = { value: string; label: string; size?: number };

const { black, white } = palettes.light;

export const loadQrDrawing = async () => (await import("react-native-qrcode-svg")).default;

export function QrCode({ value, label, size = 200 }: QrCodeProps) {
  const { data: Drawing } = useLoaded(loadQrDrawing);
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <View style={{ height: size, width: size }}>
        {Drawing && <Drawing value={value} size={size} color={black} backgroundColor={white} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: "center", backgroundColor: white, borderRadius: radius.card, padding: space.xl },
});
