import { i18n } from '@/shared/copy';

/** "Plus", or "Pro trial, 5 days left". */
export function planName({ tier, trialDaysLeft }) {
  const name = i18n.t(`account.tiers.${tier}`);
  return trialDaysLeft > 0 ? i18n.t('account.plans.onTrial', { tier: name, count: trialDaysLeft }) : name;
}
