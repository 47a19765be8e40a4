import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes/services';
import {
  getControl,
  launchApp,
  pressButtons,
  pressControl,
  queryControl,
  typeText,
} from '../../support/app';
import { installFakeClock } from '../../support/clock';
import { getDigits } from '../../support/player';
import { advanceTime, EDIT_DEBOUNCE_MS, flushPromises } from '../../support/time';

installFakeClock();

async function openEditor(serviceOptions) {
  const { services } = await launchApp(createFakeServices(serviceOptions));
  await pressButtons('Edit Morning');
  return services;
}

test('a long press on a card opens Editor', async () => {
  await launchApp();

  fireEvent(getControl('Start Wind-down'), 'longPress');
  await flushPromises();

  expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('Wind-down');
});

test.each([
  ['   ', 'Morning'],
  [' <b>x</b> صباح 🌅 ', '<b>x</b> صباح 🌅'],
])('the typed name "%s" is shown and stored as "%s"', async (text, expectedName) => {
  const { storage } = await openEditor();

  await typeText('Routine name', text);
  fireEvent(screen.getByLabelText('Routine name'), 'blur');
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(screen.getByLabelText('Routine name')).toHaveDisplayValue(expectedName);
  expect(storage.getValue('routines')[0].name).toBe(expectedName);
});

test('a name that is erased letter by letter keeps its value from before the edit', async () => {
  await openEditor();

  await typeText('Routine name', 'M');
  await typeText('Routine name', '');
  await pressButtons('Back');

  expect(getControl('Start Morning')).toBeVisible();
});

test('a name stops at 40 characters with a note', async () => {
  await openEditor();

  await typeText('Routine name', 'a'.repeat(41));

  expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('a'.repeat(40));
  expect(screen.getByText('Names hold up to 40 characters.')).toBeVisible();
});

test('the selected material is stored', async () => {
  const { storage } = await openEditor({ plan: 'lifetime' });

  await pressControl('Sand', 'radio');
  await pressButtons('Back');

  expect(storage.getValue('routines')[0].materialId).toBe('sand');
});

test('the selected chime pack is stored beside an earlier edit', async () => {
  const { storage } = await openEditor({ plan: 'lifetime' });
  await pressControl('Sand', 'radio');

  await pressButtons('Chime pack');
  await pressControl('Glass', 'radio');
  await pressButtons('Done', 'Back');

  const [routine] = storage.getValue('routines');
  expect(routine).toMatchObject({ materialId: 'sand', chimePackId: 'glass' });
});

test('a preview plays a chime pack without selecting it', async () => {
  const { audio } = await openEditor();

  await pressButtons('Chime pack', 'Preview Marimba');

  expect(audio.playChime.mock.calls).toMatchObject([[{ chimePackId: 'marimba' }]]);
  expect(getControl('Droplet', 'radio')).toBeChecked();
});

test('Duplicate routine opens the copy', async () => {
  await openEditor();

  await pressButtons('Duplicate routine');

  expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('Morning copy');
});

describe('after Delete routine', () => {
  beforeEach(async () => {
    await openEditor();
    await pressButtons('Delete routine');
  });

  test('Routines has no card for it', () => {
    expect(queryControl('Start Morning')).toBeNull();
  });

  test('Undo restores its card', async () => {
    await pressButtons('Undo');

    expect(getControl('Start Morning')).toBeVisible();
  });
});

describe('a new routine', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButtons('New routine');
  });

  test('opens with the name focused', () => {
    expect(screen.getByLabelText('Routine name')).toHaveProp('autoFocus', true);
  });

  test('has one 5-minute step', () => {
    expect(screen.getByLabelText(/^Step \d+ duration/)).toHaveTextContent('5 min');
  });

  test('is not kept when it is closed untouched', async () => {
    await pressButtons('Back');

    expect(screen.getAllByLabelText(/^Start /)).toHaveLength(4);
  });

  test('stays open while Paywall covers it', async () => {
    await pressControl('Honey', 'radio');

    await pressButtons('Close');

    expect(screen.getByLabelText('Routine name')).toBeVisible();
  });

  test('starts from the play button', async () => {
    await pressButtons('Start routine');

    expect(getDigits()).toHaveTextContent('05:00');
  });

  test('is kept once it is started', async () => {
    await pressButtons('Start routine', 'Minimize');

    expect(getControl('Start My routine')).toBeVisible();
  });
});
