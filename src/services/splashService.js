import * as SplashScreen from 'expo-splash-screen';

export const splashService = {
  preventAutoHide: () => SplashScreen.preventAutoHideAsync(),
  hideSplash: () => SplashScreen.hide(),
};
