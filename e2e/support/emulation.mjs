export const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
];

export async function emulateSafeArea(page, insets) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Runs in the page. Scales each text node as a phone does, within its component's own limit. */
function installFontScaling(fontScale) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    const props = {};
    // Collects the props of the components between this element and its parent element.
    for (
      let fiber = element[fiberKey].return;
      typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      Object.assign(props, fiber.memoizedProps);
    }
    const { allowFontScaling, maxFontSizeMultiplier } = props;
    return allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? Infinity);
  }

  function scaleElement(element) {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.fontScale = scale;
  }

  new MutationObserver(() => {
    document
      .querySelectorAll(':is([dir="auto"], input):not([data-font-scale])')
      .forEach(scaleElement);
  }).observe(document, { childList: true, subtree: true });
}

/** react-native-web ignores the system text size, so this applies one. Call it before openApp. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(installFontScaling, fontScale);
}
