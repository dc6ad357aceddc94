import { secondsInHour, secondsInMinute } from 'date-fns/constants';

const CLOCK_PATTERN = /^(?:(\d+):(?=[0-5]\d:))?(\d+):([0-5]\d)$/;
const UNIT_PATTERN =
  /^(?:(\d+) ?h(?:ours?|rs?)? ?)?(?:(\d+) ?m(?:in(?:ute)?s?)? ?)?(?:(\d+) ?s(?:ec(?:ond)?s?)?)?$/;

/**
 * Parses `185`, `3:05`, `1:02:03`, `28 s`, `3m 5s` or `12 h` to seconds. Returns null for any other
 * text, including `3.5`, which could be seconds or minutes.
 */
export function parseDuration(text: string): number | null {
  const normalizedText = text.trim().toLowerCase().replace(/\s+/g, ' ');
  if (/^\d+$/.test(normalizedText)) {
    return Number(normalizedText);
  }
  const match = CLOCK_PATTERN.exec(normalizedText) ?? UNIT_PATTERN.exec(normalizedText);
  if (match === null || normalizedText === '') {
    return null;
  }
  const [, hours = '0', minutes = '0', seconds = '0'] = match;
  return Number(hours) * secondsInHour + Number(minutes) * secondsInMinute + Number(seconds);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `0:28`, `3:05` or `1:02:03`. */
export function formatClock(durationSec: number): string {
  const hours = Math.floor(durationSec / secondsInHour);
  const minutes = Math.floor((durationSec % secondsInHour) / secondsInMinute);
  const seconds = padTwoDigits(durationSec % secondsInMinute);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats `28 s`, `3:05` or `12 h`. `parseDuration` reads the result back exactly. */
export function formatDuration(durationSec: number): string {
  if (durationSec < secondsInMinute) {
    return `${durationSec} s`;
  }
  if (durationSec % secondsInHour === 0) {
    return `${durationSec / secondsInHour} h`;
  }
  return formatClock(durationSec);
}
