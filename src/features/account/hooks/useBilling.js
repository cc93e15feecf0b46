import { useMemo } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { useToday } from '@/shared/hooks/useToday';
import { createBilling } from '../services/billing';

export function useBilling() {
  const store = useStore();
  const billing = useMemo(() => createBilling(store), [store]);
  // A trial's days count down even when nothing in the store changes.
  useToday();
  const entitlement = useSelector(() => billing.getEntitlement(), shallowEqual);
  return { billing, entitlement };
}
