import { useMemo, useState } from "react";
import { useServices } from "../../hooks/useServices";
import type { CorruptSlice } from "../../store/persistence/readSlice";
import { resetCorruptSlice } from "../../store/persistence/resetCorruptSlice";
import { Button } from "../Common/Button";
import { ButtonRow } from "../Common/ButtonRow";
import { ConfirmSheet } from "../Common/ConfirmSheet";
import { Notice } from "../Common/Notice";
import { describeSliceReset } from "./recoveryTexts";

const COPY_FILE_NAME = "focus-timer-trails-damaged-data.json";

const NOTICES = {
  copySaved: { icon: "check-circle-outline", tone: "info", message: "Your copy is saved." },
  copyFailed: {
    icon: "alert-circle-outline",
    tone: "error",
    message: "The copy wasn’t saved. Try again, or choose another place for it.",
  },
  resetFailed: {
    icon: "content-save-alert-outline",
    tone: "error",
    message: "That didn’t finish, and nothing was lost. Your iPhone may be out of space.",
  },
} as const;

interface Props {
  corruptSlices: CorruptSlice[];
  /** Called when the storage can be opened again. */
  onReset: () => void;
}

export function CorruptDataActions({ corruptSlices, onReset }: Props) {
  const services = useServices();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const [isSettingAside, setIsSettingAside] = useState(false);
  const [noticeName, setNoticeName] = useState<keyof typeof NOTICES | null>(null);
  const effects = useMemo(() => corruptSlices.map(describeSliceReset).join(" "), [corruptSlices]);

  async function saveCopy(): Promise<void> {
    setNoticeName(null);
    const entries = corruptSlices.map(({ sliceName, text }) => [sliceName, text]);
    try {
      const contents = JSON.stringify(Object.fromEntries(entries));
      const outcome = await services.files.shareTextFile(COPY_FILE_NAME, contents);
      if (outcome === "shared") setNoticeName("copySaved");
    } catch {
      setNoticeName("copyFailed");
    }
  }

  async function resetCorruptSlices(): Promise<void> {
    setNoticeName(null);
    setIsSettingAside(true);
    try {
      for (const { sliceName } of corruptSlices) await resetCorruptSlice(services, sliceName);
      onReset();
    } catch {
      setNoticeName("resetFailed");
    }
    setIsSettingAside(false);
  }

  return (
    <>
      {noticeName && <Notice {...NOTICES[noticeName]} />}
      <ButtonRow>
        <Button variant="secondary" label="Save a copy" onPress={() => void saveCopy()} />
        <Button
          variant="secondary"
          label="Continue"
          isLoading={isSettingAside}
          onPress={() => setIsConfirmOpen(true)}
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirmOpen}
        title="Continue with what’s left?"
        message={`${effects} The damaged data stays on this iPhone, but the app won’t use it.`}
        confirmLabel="Continue with what’s left"
        onClose={() => setIsConfirmOpen(false)}
        onConfirm={() => void resetCorruptSlices()}
      />
    </>
  );
}
