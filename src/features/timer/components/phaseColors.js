import { colors, formatColors } from '@/shared/theme';

/** Work, rest and finish look the same in every format, so that they can be read from across a gym. */
export const PHASE_COLORS = { work: colors.good, rest: formatColors.strength, finish: colors.record };
