import { act, screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/create-test-device';
import { createTitles, getTitles, seedList } from '../../../test/list-factories';
import { renderApp } from '../../../test/render-app';
import { enterText, getButtonNames, openTab, pressButton } from '../../../test/screen-actions';
import { getTemplateTitles, seedTemplate } from '../../../test/template-factories';
import { getLists } from '../../db/lists';
import { deleteTemplate, getTemplates } from '../../db/templates';

const CARD_NAME = /, \d+ items?( ·|$)/;

let device;
let store;

beforeEach(async () => {
  device = await createTestDevice();
  store = device.store;
});

async function renderTemplatesTab() {
  await renderApp(device);
  await openTab('Templates');
}

async function openTravelSheet() {
  const template = seedTemplate(store, 'Travel', ['Passport', 'Chargers']);
  await renderTemplatesTab();
  await pressButton(/^Travel,/);
  return template;
}

describe('the Templates tab', () => {
  it('explains Save as template while it is empty', async () => {
    await renderTemplatesTab();

    expect(screen.getByText(/choose “Save as template”/)).toBeOnTheScreen();
  });

  it("shows a template's counts and first titles", async () => {
    const recurrence = { value: 4, unit: 'weeks' };
    seedTemplate(store, 'Deep clean', [{ title: 'Oven', recurrence }, 'Windows']);

    await renderTemplatesTab();

    expect(screen.getByText('2 items · 1 repeats')).toBeOnTheScreen();
    expect(screen.getByText('Oven, Windows')).toBeOnTheScreen();
  });

  it('has no search field for seven templates', async () => {
    createTitles(7).forEach((name) => seedTemplate(store, name));

    await renderTemplatesTab();

    expect(screen.queryByLabelText('Search templates')).not.toBeOnTheScreen();
  });

  it('searches eight templates', async () => {
    createTitles(7).forEach((name) => seedTemplate(store, name));
    seedTemplate(store, 'Travel');
    await renderTemplatesTab();

    await enterText('Search templates', 'trav');

    expect(getButtonNames(CARD_NAME)).toEqual(['Travel, 1 item']);
  });

  it('says when a search has no matches', async () => {
    createTitles(8).forEach((name) => seedTemplate(store, name));
    await renderTemplatesTab();

    await enterText('Search templates', 'snorkel');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('refuses a 201st template before the editor opens', async () => {
    createTitles(200).forEach((name) => seedTemplate(store, name));
    await renderTemplatesTab();

    await pressButton('New template');

    expect(screen.getByText('You can have 200 templates. Delete one first.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Template name')).not.toBeOnTheScreen();
  });
});

describe("a template's sheet", () => {
  it('imports into the picked list and opens it', async () => {
    seedList(store, { name: 'Porto', active: ['Tickets'] });
    await openTravelSheet();
    await pressButton('Import into…');

    await pressButton('Porto, 1 open item');

    expect(screen.getByRole('checkbox', { name: 'Chargers' })).toBeOnTheScreen();
  });

  it('keeps the list picker open when the picked list is full', async () => {
    seedList(store, { name: 'Stocktake', active: createTitles(499) });
    await openTravelSheet();
    await pressButton('Import into…');

    await pressButton('Stocktake, 499 open items');

    expect(screen.getByText(/Only 1 of these 2 fits/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Import into…' })).toBeOnTheScreen();
  });

  it('offers a new list when there is none to import into', async () => {
    await openTravelSheet();
    await pressButton('Import into…');

    await pressButton('New list from template');
    await pressButton('Save');

    expect(getTitles(store, getLists(store)[0].id)).toEqual(['Passport', 'Chargers']);
  });

  it('duplicates it', async () => {
    await openTravelSheet();

    await pressButton('Duplicate');

    expect(getButtonNames(CARD_NAME)).toEqual(['Travel, 2 items', 'Travel (2), 2 items']);
  });

  it('deletes it without asking', async () => {
    await openTravelSheet();

    await pressButton('Delete');

    expect(getTemplates(store)).toEqual([]);
  });

  it('brings it back with Undo', async () => {
    await openTravelSheet();
    await pressButton('Delete');

    await pressButton('Undo');

    expect(getTemplateTitles(store, getTemplates(store)[0].id)).toEqual(['Passport', 'Chargers']);
  });

  it('closes when another device deletes the template', async () => {
    const template = await openTravelSheet();

    await act(async () => deleteTemplate(store, template.id));

    expect(screen.queryByRole('button', { name: 'Import into…' })).not.toBeOnTheScreen();
  });
});
