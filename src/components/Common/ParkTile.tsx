import { StyleSheet } from "react-native";
import { radius, size } from "../../theme/tokens";
import { ParkThumbnail } from "../Scene/ParkThumbnail";

/** A park's scene as the leading tile of a `ListRow`. */
export function ParkTile({ parkId }: { parkId: string }) {
  return <ParkThumbnail parkId={parkId} style={styles.tile} />;
}

const styles = StyleSheet.create({
  tile: { width: size.touchTarget, height: size.touchTarget, borderRadius: radius.sm },
});
