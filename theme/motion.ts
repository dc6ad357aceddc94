/** Reanimated skips these animations when the system's reduced motion setting is on. */
export const durationsMs = {
  short: 160,
  medium: 240,
  pulse: 900,
};
