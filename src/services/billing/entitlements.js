const PLAN_IDS_BY_PRECEDENCE = ['lifetime', 'yearly', 'monthly'];

/**
 * Returns the entitlement for `ownedPlans`, a list of `{ plan, expiresAt }`. An account can own
 * several, because a lifetime purchase does not cancel a subscription.
 */
export function selectEntitlement(ownedPlans) {
  for (const planId of PLAN_IDS_BY_PRECEDENCE) {
    const ownedPlan = ownedPlans.find(({ plan }) => plan === planId);
    if (ownedPlan) return { isPro: true, ...ownedPlan };
  }
  return { isPro: false, plan: 'none', expiresAt: null };
}
