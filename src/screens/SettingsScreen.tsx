import { BackupSection } from "../components/Backup/BackupSection";
import { Screen } from "../components/Common/Screen";
import { ScreenHeader } from "../components/Common/ScreenHeader";
import { AboutSection } from "../components/Settings/AboutSection";
import { DisplaySection } from "../components/Settings/DisplaySection";
import { HikeSection } from "../components/Settings/HikeSection";
import { ResetSection } from "../components/Settings/ResetSection";
import { SubscriptionSection } from "../components/Settings/SubscriptionSection";

export function SettingsScreen() {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <HikeSection />
      <SubscriptionSection />
      <DisplaySection />
      <BackupSection />
      <ResetSection />
      <AboutSection />
    </Screen>
  );
}
