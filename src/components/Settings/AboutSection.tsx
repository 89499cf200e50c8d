import { APP_VERSION } from "../../helpers/appVersion";
import { AFFILIATION_DISCLAIMER, NAVIGATION_DISCLAIMER } from "../../helpers/disclaimer";
import { useRootNavigation } from "../../hooks/useRootNavigation";
import { ListGroup } from "../Common/ListGroup";
import { ListRow } from "../Common/ListRow";
import { Section } from "../Common/Section";

export function AboutSection() {
  const navigation = useRootNavigation();
  return (
    <Section title="About">
      <ListGroup>
        <ListRow
          icon="lock-outline"
          title="Privacy"
          onPress={() => navigation.navigate("Privacy")}
        />
        <ListRow
          icon="book-open-outline"
          title="Credits and licenses"
          onPress={() => navigation.navigate("Credits")}
        />
        <ListRow
          icon="compass-off-outline"
          title="Disclaimer"
          subtitle={`${NAVIGATION_DISCLAIMER} ${AFFILIATION_DISCLAIMER}`}
        />
        <ListRow icon="information-outline" title="Version" subtitle={APP_VERSION} />
      </ListGroup>
    </Section>
  );
}
