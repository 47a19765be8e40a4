import * as SplashScreen from 'expo-splash-screen';

export const splashService = {
  keepVisible: () => SplashScreen.preventAutoHideAsync(),
  hideSplash: () => SplashScreen.hide(),
};
