import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { palettes, radius, space } from "../../constants/tokens";

type QrCodeProps = { value: string; label: string; size?: number };

const { black, white } = palettes.light;

export function QrCode({ value, label, size = 200 }: QrCodeProps) {
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={value} size={size} color={black} backgroundColor={white} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: "center", backgroundColor: white, borderRadius: radius.card, padding: space.xl },
});
