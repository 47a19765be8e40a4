export function createFakeAppIcon({ changesInBackground = false } = {}) {
  const fake = {
    changesInBackground,
    currentIconId: 'water',
    async setIcon(appIconId) {
      fake.currentIconId = appIconId;
    },
  };
  return fake;
}
