import { useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { IntroPager } from "../components/Onboarding/IntroPager";
import { ShieldStep } from "../components/Onboarding/ShieldStep";
import { useAppDispatch } from "../hooks/useAppStore";
import { onboardingFinished } from "../store/settings/settingsSlice";
import { IGNORE_SYSTEM_SETTING } from "../theme/animations";
import { durationMs } from "../theme/tokens";

const FADE_IN = FadeIn.duration(durationMs.fade).reduceMotion(IGNORE_SYSTEM_SETTING);

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<"intro" | "shield">("intro");
  return (
    <Animated.View key={step} entering={FADE_IN} style={styles.screen}>
      {step === "intro" ? (
        <IntroPager onFinished={() => setStep("shield")} />
      ) : (
        <ShieldStep onFinished={() => dispatch(onboardingFinished())} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
