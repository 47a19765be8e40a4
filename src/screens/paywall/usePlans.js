import { useEffect, useState } from 'react';

import { BILLING_ERROR_CODES } from '../../domain/billingErrors';
import { useServices } from '../../hooks/useAppContext';
import { logError } from '../../utils/logError';

const LOADING_STATE = { status: 'loading', plans: [] };

/** Loads the plans. `status` is 'loading', 'ready' or 'unavailable'. */
export function usePlans() {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (state.status !== 'loading') return;
    billing.getPlans().then(
      (plans) => setState({ status: 'ready', plans }),
      (error) => {
        if (error.code !== BILLING_ERROR_CODES.STORE_UNAVAILABLE) logError('getPlans', error);
        setState({ status: 'unavailable', plans: [] });
      },
    );
  }, [billing, state.status]);

  return { ...state, reloadPlans: () => setState(LOADING_STATE) };
}
