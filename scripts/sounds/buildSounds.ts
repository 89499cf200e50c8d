// Usage: npm run sounds:build -- [--output DIRECTORY] [SOUND_ID...]
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { SOUND_IDS, soundIdSchema, type SoundId } from "../../src/types/sound";
import { renderSoundFile } from "./renderSoundFile";

function parseSoundId(argument: string): SoundId {
  const result = soundIdSchema.safeParse(argument);
  if (!result.success) {
    throw new Error(`SOUND_ID must be one of ${SOUND_IDS.join(", ")}, received ${argument}`);
  }
  return result.data;
}

const { values, positionals } = parseArgs({
  options: { output: { type: "string", default: "src/assets/sounds" } },
  allowPositionals: true,
});
const soundIds = positionals.length > 0 ? positionals.map(parseSoundId) : SOUND_IDS;

mkdirSync(values.output, { recursive: true });
for (const soundId of soundIds) {
  const filePath = join(values.output, `${soundId}.wav`);
  writeFileSync(filePath, renderSoundFile(soundId));
  console.log(filePath);
}
