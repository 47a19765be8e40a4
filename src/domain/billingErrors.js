export const BILLING_ERROR_CODES = {
  /** The app store cannot be reached, or it offers no product. */
  STORE_UNAVAILABLE: 'STORE_UNAVAILABLE',
  /** The user dismissed the app store's purchase or sign-in sheet. */
  CANCELLED: 'CANCELLED',
  /** The app store answered and did not complete the purchase. */
  PURCHASE_ERROR: 'PURCHASE_ERROR',
};

/** Returns an Error whose `code` is one of BILLING_ERROR_CODES. `cause` is optional. */
export function createBillingError(code, message, cause) {
  return Object.assign(new Error(message, { cause }), { code });
}
