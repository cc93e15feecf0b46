import { i18n } from '@/shared/copy';

const COUNTED_KINDS = ['session', 'workout', 'max', 'preference'];

/** ["2 sessions", "1 max"], from counts by kind. */
export const describeCounts = (counts) =>
  COUNTED_KINDS.filter((kind) => counts[kind] > 0).map((kind) =>
    i18n.t(`storage.counts.${kind}`, { count: counts[kind], figure: counts[kind].toLocaleString('en') }),
  );

export function describeMerge({ added, kept, preferencesApplied }) {
  const items = describeCounts({ session: added.sessions, workout: added.workouts, max: added.maxes });
  return [
    items.length ? i18n.t('storage.added', { items: items.join(', ') }) : i18n.t('storage.addedNothing'),
    kept > 0 && i18n.t('storage.kept', { count: kept, figure: kept.toLocaleString('en') }),
    preferencesApplied && i18n.t('storage.preferencesApplied'),
  ]
    .filter(Boolean)
    .join(' ');
}

export const describeRefusal = ({ reason, ...details }) =>
  `${i18n.t(`storage.backupProblems.${reason}`, details)} ${i18n.t('storage.nothingChanged')}`;
