import { memo, useMemo } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { getScene } from "../../assets/scenes/getScene";
import { Artwork } from "./Artwork";
import { composeThumbnail } from "./composition";

interface ParkThumbnailProps {
  parkId: string;
  /** Sets the size and the corner radius. Without it, the thumbnail fills its parent. */
  style?: StyleProp<ViewStyle>;
}

export const ParkThumbnail = memo(function ParkThumbnail({ parkId, style }: ParkThumbnailProps) {
  const drawing = useMemo(() => composeThumbnail(getScene(parkId)), [parkId]);
  return (
    <View style={[styles.frame, style ?? StyleSheet.absoluteFill]}>
      <Artwork {...drawing} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
});
