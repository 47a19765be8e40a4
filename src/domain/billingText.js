export const PLAN_NAMES = { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime' };

/** The message for each result of a purchase or restore. Other results show none. */
export const BILLING_RESULT_MESSAGES = {
  unavailable: 'Store unavailable, try later',
  error: 'The store couldn’t complete that. Please try again.',
  notFound: 'No Pro purchase was found for this store account.',
  restored: 'Your purchase is restored. Tidestep Pro is on.',
};

const PERIOD_NAMES = { monthly: 'month', yearly: 'year' };

/** Google Play reports neither the expiry nor the period of an owned subscription. */
export function formatOwnedPlan({ plan, expiresAt }) {
  const isPlanKnown = plan === 'lifetime' || expiresAt !== null;
  return `${isPlanKnown ? `${PLAN_NAMES[plan]} plan` : 'Your subscription'} is active`;
}

/** "$2.99 / month", "$49.99" */
export function formatPlanPrice({ id, priceText }) {
  return id === 'lifetime' ? priceText : `${priceText} / ${PERIOD_NAMES[id]}`;
}

export function formatPlanDetail({ id, trialDays, isFamilyShareable }) {
  const subscriptionText = trialDays ? `${trialDays}-day free trial` : 'Cancel any time';
  const detail = id === 'lifetime' ? 'Pay once' : subscriptionText;
  return isFamilyShareable ? `${detail} · Family Sharing` : detail;
}

export function formatPurchaseLabel(plan) {
  if (plan.id === 'lifetime') return `Buy for ${plan.priceText}`;
  if (plan.trialDays) return `Start ${plan.trialDays}-day free trial`;
  return `Subscribe for ${formatPlanPrice(plan)}`;
}

export function formatRenewalTerms({ id, priceText, trialDays }) {
  if (id === 'lifetime') return 'One payment. Nothing renews.';
  const terms = `${priceText} a ${PERIOD_NAMES[id]}. Renews until you cancel.`;
  return trialDays ? `Then ${terms}` : terms;
}
