import * as Haptics from 'expo-haptics';

const EFFECTS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  tick: () => Haptics.selectionAsync(),
};

/** Some phones have no motor, and a missed buzz is never worth an error. */
export function buzz(effect) {
  EFFECTS[effect]().catch(() => {});
}
