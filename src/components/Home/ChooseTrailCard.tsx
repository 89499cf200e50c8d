import { useRootNavigation } from "../../hooks/useRootNavigation";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Card } from "../Common/Card";

export function ChooseTrailCard() {
  const navigation = useRootNavigation();
  return (
    <Card>
      <AppText variant="titleMedium" role="heading">
        Choose a trail to begin
      </AppText>
      <AppText color="textSecondary">
        Pick a real national park trail. Every 24 minutes of focus takes you a mile along it.
      </AppText>
      <Button
        label="Choose a trail"
        icon="map-search-outline"
        onPress={() => navigation.navigate("ParkPicker")}
      />
      <Button
        variant="link"
        label="Plan a hike"
        onPress={() => navigation.navigate("SessionSetup")}
      />
    </Card>
  );
}
