import { formatCount, formatInteger } from "./formatQuantity";

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** "05:00", or "3:00:00" from one hour up. */
export function formatCountdown(remainingSec: number): string {
  const hours = Math.floor(remainingSec / 3600);
  const minutes = Math.floor(remainingSec / 60) % 60;
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(remainingSec % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** "25 min", "1 h 5 min", "2 h". Rounds up, so that a time left is never too short. */
export function formatDuration(durationSec: number): string {
  const totalMin = Math.ceil(durationSec / 60);
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatInteger(hours)} h` : `${formatInteger(hours)} h ${minutes} min`;
}

/** "25 minutes left". It changes once a minute, so VoiceOver does not repeat it each second. */
export function formatSpokenCountdown(remainingSec: number): string {
  return `${formatCount(Math.ceil(remainingSec / 60), "minute")} left`;
}
