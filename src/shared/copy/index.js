import '@/platform/plurals';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './account';
import { boards } from './boards';
import { capture } from './capture';
import { common } from './common';
import { log } from './log';
import { planner } from './planner';
import { programming } from './programming';
import { progress } from './progress';
import { results } from './results';
import { storage } from './storage';
import { timer } from './timer';
import { today } from './today';

export const english = {
  account,
  boards,
  capture,
  common,
  log,
  planner,
  programming,
  progress,
  results,
  storage,
  timer,
  today,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // Strings only ever become text nodes, so escaping would show as entities.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});
