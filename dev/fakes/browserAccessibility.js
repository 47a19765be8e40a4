function announceMessage(message) {
  document.ariaNotify?.(message);
}

/** A page cannot detect a screen reader, so only Reduce Motion is reported. */
function watchPreferences(listener) {
  const mediaQuery = matchMedia('(prefers-reduced-motion: reduce)');
  const reportPreferences = () => listener({ isReduceMotionEnabled: mediaQuery.matches });
  reportPreferences();
  mediaQuery.addEventListener('change', reportPreferences);
  return () => mediaQuery.removeEventListener('change', reportPreferences);
}

export const browserAccessibility = { announceMessage, watchPreferences };
