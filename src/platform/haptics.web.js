const PULSE_MS = { heavy: 30 };

export function buzz(effect) {
  if (PULSE_MS[effect]) navigator.vibrate?.(PULSE_MS[effect]);
}
