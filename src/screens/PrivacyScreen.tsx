import { EmptyState } from "../components/Common/EmptyState";
import { Screen } from "../components/Common/Screen";
import { ScreenHeader } from "../components/Common/ScreenHeader";
import { TextCard } from "../components/Settings/TextCard";
import { AFFILIATION_DISCLAIMER, NAVIGATION_DISCLAIMER } from "../helpers/disclaimer";

export function PrivacyScreen() {
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      <EmptyState
        illustration="privacy"
        title="We collect nothing"
        message="No account, analytics, ads or location."
      />
      <TextCard
        icon="cellphone-lock"
        title="Your records"
        text="Your hikes, intentions and settings are stored on this iPhone, and the app sends them nowhere. They are part of your own iPhone backup. In Settings you can export your hikes or erase them."
      />
      <TextCard
        icon="web"
        title="What goes online"
        text="The only requests go to the National Park Service, for parks and trails, and to the App Store, for your subscription. Like any website, they see your IP address and what is asked for. Apple handles payment, and we never see your card."
      />
      <TextCard
        icon="shield-check-outline"
        title="Shielded apps"
        text="Your choice of apps stays under Apple’s Screen Time controls. This app learns how many you chose, never which ones or how you use them."
      />
      <TextCard
        icon="compass-off-outline"
        title="Disclaimer"
        text={`${NAVIGATION_DISCLAIMER} ${AFFILIATION_DISCLAIMER}`}
      />
    </Screen>
  );
}
