import { getTrialDays } from './trialDays';

// Monthly and yearly are base plans of one subscription, so Google Play never bills both.
export const SUBSCRIPTION_PRODUCT = { id: 'app.tidestep.pro', type: 'subs' };
export const LIFETIME_PRODUCT = { id: 'app.tidestep.pro.lifetime', type: 'inapp' };

/** Each equals the id of its plan. */
const BASE_PLAN_IDS = ['monthly', 'yearly'];

function isTrialOffer({ pricingPhases }) {
  return pricingPhases.length === 2 && pricingPhases[0].priceAmountMicros === 0;
}

function isBasePlanOffer({ pricingPhases }) {
  return pricingPhases.length === 1;
}

// Google Play lists only the offers for which the account is eligible. An offer with a discounted
// phase is never selected, because a plan has no field that could state its terms.
function selectSubscriptionOffer(subscriptionOffers, planId) {
  const planOffers = subscriptionOffers.filter(({ basePlanId }) => basePlanId === planId);
  return planOffers.find(isTrialOffer) ?? planOffers.find(isBasePlanOffer);
}

function createSubscriptionOffer(offer) {
  const [{ billingPeriod, billingCycleCount }] = offer.pricingPhases;
  return {
    planId: offer.basePlanId,
    priceText: offer.pricingPhases.at(-1).formattedPrice,
    trialDays: isTrialOffer(offer) ? getTrialDays(billingPeriod, billingCycleCount) : null,
    offerToken: offer.offerToken,
  };
}

/** Returns `{ planId, priceText, trialDays, offerToken }` for each plan in a product record. */
export function listOffers({ oneTimeFormattedPrice, subscriptionOffers }) {
  if (oneTimeFormattedPrice) {
    return [
      { planId: 'lifetime', priceText: oneTimeFormattedPrice, trialDays: null, offerToken: null },
    ];
  }
  return BASE_PLAN_IDS.map((planId) => selectSubscriptionOffer(subscriptionOffers, planId))
    .filter(Boolean)
    .map(createSubscriptionOffer);
}
