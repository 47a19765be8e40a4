import { fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { createFakeServices } from '../fakes/services';
import { connectStorage } from '../fakes/storage';
import { buildNamePattern } from './namePattern.mjs';
import { flushPromises } from './time';

/** Renders the whole app. `killApp` ends it like a force quit: no further write completes. */
export async function launchApp(services = createFakeServices(), renderOptions = {}) {
  const storage = connectStorage(services.storage);
  const { unmount } = render(<App services={{ ...services, storage }} />, renderOptions);
  await flushPromises();

  function killApp() {
    storage.killAfterWrites(0);
    unmount();
  }

  return { services, killApp };
}

export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name: buildNamePattern(name) }).at(-1);
}

export function queryControl(name, role = 'button') {
  return screen.queryByRole(role, { name: buildNamePattern(name) });
}

export async function pressControl(name, role) {
  fireEvent.press(getControl(name, role));
  await flushPromises();
}

/** Presses the buttons with these names, in order. */
export async function pressButtons(...names) {
  for (const name of names) await pressControl(name);
}

/** A tab's role differs between iOS and Android, so it is found by its label. */
export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await flushPromises();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
}

export async function runAccessibilityAction(name, actionName) {
  fireEvent(getControl(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushPromises();
}
