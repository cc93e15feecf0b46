import { TRIAL_DAYS, tierOf, trialDaysLeft } from '@core/tiers';
import { accountFetched, callApi, selectProfile } from '@/state';

const OFFERS = [
  { tier: 'plus', features: ['sessionInsights', 'progressInsights'] },
  { tier: 'pro', features: ['allOfPlus', 'planner'] },
];

/**
 * The `Billing` interface, with no store behind it. The server decides the tier and the trial; the Profile on the
 * device is their cache. `startTrial`, `purchase` and `restore` resolve as `callApi` does.
 */
export function createBilling({ dispatch, getState }) {
  function getEntitlement() {
    const profile = selectProfile(getState());
    const now = Date.now();
    const tier = tierOf(profile, now);
    const fromTrial = tier !== profile.tierAfterTrial;
    return { tier, trialUsed: profile.trialEndsAt != null, trialDaysLeft: fromTrial ? trialDaysLeft(profile, now) : 0 };
  }

  async function cache(call) {
    const answer = await dispatch(callApi(call));
    if (answer.ok) dispatch(accountFetched(answer.data));
    return answer;
  }

  const restore = () => cache({ method: 'GET', path: '/me' });

  async function startTrial(tier) {
    const answer = await cache({ method: 'POST', path: '/billing/trial', body: { tier } });
    // The cache was behind: the trial began on another device, or the tier was granted.
    if (answer.status === 409) await restore();
    return answer;
  }

  return {
    getEntitlement,
    getOffers: () => OFFERS.map((offer) => ({ ...offer, trialDays: getEntitlement().trialUsed ? 0 : TRIAL_DAYS })),
    startTrial,
    purchase: async (_tier) => ({ ok: false, kind: 'refused', code: 'noStore' }),
    restore,
  };
}
