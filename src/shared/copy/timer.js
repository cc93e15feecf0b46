export const timer = {
  cues: { title: 'Timer cues', voice: 'Voice', beeps: 'Beeps', flash: 'Flash' },
  divisions: { womenOpen: 'Women’s open', menOpen: 'Men’s open', womenPro: 'Women’s pro', menPro: 'Men’s pro' },
};
