import { Image, type ImageProps } from "expo-image";
import { MOTION_MS, radius } from "../../constants/tokens";
import { useColors } from "../../hooks/useColors";
import { serverUrl } from "../../services/api/serverUrl";

type PictureProps = Omit<ImageProps, "source"> & {
  /** A `/media/…` path or any address. Without one, a plain fill is drawn. */
  url: string | null | undefined;
  /** Leave it out for a picture that only decorates. */
  label?: string;
  width?: number | `${number}%`;
  height?: number;
  aspectRatio?: number;
  corner?: keyof typeof radius | "none";
};

export function Picture({
  url,
  label = "",
  width,
  height,
  aspectRatio,
  corner = "control",
  style,
  ...props
}: PictureProps) {
  const colors = useColors();
  const borderRadius = corner === "none" ? 0 : radius[corner];
  return (
    <Image
      source={url ? { uri: serverUrl(url) } : null}
      accessible={label !== ""}
      accessibilityLabel={label}
      contentFit="cover"
      recyclingKey={url}
      transition={MOTION_MS}
      style={[{ aspectRatio, backgroundColor: colors.fill, borderRadius, height, width }, style]}
      {...props}
    />
  );
}
