import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/create-test-device';
import { createTitles, seedList } from '../../../test/list-factories';
import { openListScreen } from '../../../test/render-app';
import { enterText, pressButton } from '../../../test/screen-actions';
import { seedTemplate } from '../../../test/template-factories';
import { getTemplates } from '../../db/templates';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function openSheet(titles = ['Tent', 'Stove']) {
  seedList(device.store, { name: 'Camping', active: titles });
  await openListScreen(device, 'Save as template', 'Camping');
}

function getTitlesByName() {
  const toEntry = ({ name, items }) => [name, items.map((item) => item.title)];
  return Object.fromEntries(getTemplates(device.store).map(toEntry));
}

describe('Save as template', () => {
  it("saves under the list's name by default", async () => {
    await openSheet();

    await pressButton('Save');

    expect(getTitlesByName()).toEqual({ Camping: ['Tent', 'Stove'] });
  });

  it('refuses a blank name', async () => {
    await openSheet();
    await enterText('Template name', '  ');

    await pressButton('Save');

    expect(screen.getByText('Give the template a name')).toBeOnTheScreen();
    expect(getTitlesByName()).toEqual({});
  });

  it('asks before discarding a typed name', async () => {
    await openSheet();
    await enterText('Template name', 'Festival');

    await pressButton('Dismiss');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('states the count of a list over 300 items, and offers no Save', async () => {
    await openSheet(createTitles(342));

    expect(screen.getByText('This list has 342 items')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });
});

describe('Save as template under a name in use', () => {
  beforeEach(async () => {
    seedTemplate(device.store, 'Camping', ['Matches']);
    await openSheet();
    await pressButton('Save');
  });

  it('replaces the existing template', async () => {
    await pressButton('Replace');

    expect(getTitlesByName()).toEqual({ Camping: ['Tent', 'Stove'] });
  });

  it('undoes the replacement', async () => {
    await pressButton('Replace');

    await pressButton('Undo');

    expect(getTitlesByName()).toEqual({ Camping: ['Matches'] });
  });

  it('keeps both', async () => {
    await pressButton('Keep both');

    expect(getTitlesByName()).toEqual({ Camping: ['Matches'], 'Camping (2)': ['Tent', 'Stove'] });
  });

  it('returns to the name', async () => {
    await pressButton('Change the name');

    expect(screen.getByLabelText('Template name')).toHaveDisplayValue('Camping');
  });
});
