import { accessibilityService } from './accessibilityService';
import { appStateService } from './appStateService';
import { audioService } from './audioService';
import { billingService } from './billingService';
import { clockService } from './clockService';
import { fileService } from './fileService';
import { hapticsService } from './hapticsService';
import { idService } from './idService';
import { keepAwakeService } from './keepAwakeService';
import { linkService } from './linkService';
import { liveActivityService } from './liveActivityService';
import { localeService } from './localeService';
import { notifierService } from './notifierService';
import { splashService } from './splashService';
import { storageService } from './storageService';
import TimePicker from './TimePicker';
import { widgetService } from './widgetService';

/** Every real service except `appIcon`, whose library throws on import in Expo Go. */
export const deviceServices = {
  accessibility: accessibilityService,
  appState: appStateService,
  audio: audioService,
  billing: billingService,
  clock: clockService,
  files: fileService,
  haptics: hapticsService,
  ids: idService,
  keepAwake: keepAwakeService,
  links: linkService,
  liveActivity: liveActivityService,
  locale: localeService,
  notifier: notifierService,
  splash: splashService,
  storage: storageService,
  TimePicker,
  widgets: widgetService,
};
