/** Applies purchases, approvals and renewals that complete outside a purchase call. */
export function startBillingSubscriber(stores, { billing }) {
  return billing.addEntitlementListener(stores.entitlement.getState().applyEntitlement);
}
