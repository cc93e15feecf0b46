import { useDispatch } from 'react-redux';
import { updateProfile, useProfile } from '@/state';

const ICONS = { voice: ['volume2', 'volumeX'], beeps: ['bell', 'bellOff'], flash: ['zap', 'zapOff'] };

/** The three kinds of cue, as `{ kind, on, icon, toggle }`. The timer and Settings change the same defaults. */
export function useCueChoices() {
  const dispatch = useDispatch();
  const { cues } = useProfile();
  return Object.entries(ICONS).map(([kind, [onIcon, offIcon]]) => ({
    kind,
    on: cues[kind],
    icon: cues[kind] ? onIcon : offIcon,
    toggle: () => dispatch(updateProfile({ cues: { ...cues, [kind]: !cues[kind] } })),
  }));
}
