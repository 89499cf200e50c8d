import { Children, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
});
