import licenses from "../assets/licenses/licenses.json";
import { ListGroup } from "../components/Common/ListGroup";
import { Screen } from "../components/Common/Screen";
import { ScreenHeader } from "../components/Common/ScreenHeader";
import { Section } from "../components/Common/Section";
import { LicenseRow } from "../components/Settings/LicenseRow";
import { TextCard } from "../components/Settings/TextCard";
import { AFFILIATION_DISCLAIMER } from "../helpers/disclaimer";

export function CreditsScreen() {
  return (
    <Screen header={<ScreenHeader title="Credits and licenses" />}>
      <TextCard
        icon="image-filter-hdr"
        title="Parks and trails"
        text={`Names, lengths and routes come from public data of the National Park Service. No claim is made to original U.S. Government works. ${AFFILIATION_DISCLAIMER}`}
      />
      <TextCard
        icon="palette-outline"
        title="Art, sound and type"
        text="The landscapes, badges and soundscapes were made for this app. The typefaces are Fraunces and Inter, and the icons are Material Design Icons by Pictogrammers."
      />
      <Section title="Open source">
        <ListGroup>
          {licenses.map(license => (
            <LicenseRow key={license.name} license={license} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
