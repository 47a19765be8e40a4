import { useNavigation } from '@react-navigation/native';

import { useStores } from './useAppContext';

/**
 * Returns `runGatedAction(isAllowed, action)`. When `isAllowed` is false it opens Paywall, which
 * calls `action` after a purchase.
 */
export function useProGate() {
  const navigation = useNavigation();
  const stores = useStores();

  return function runGatedAction(isAllowed, action) {
    if (isAllowed) {
      action();
      return;
    }
    stores.entitlement.getState().setGatedAction(action);
    navigation.navigate('Paywall');
  };
}
