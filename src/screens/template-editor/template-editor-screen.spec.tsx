import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/create-test-device';
import { createTitles } from '../../../test/list-factories';
import { renderApp } from '../../../test/render-app';
import {
  enterText,
  flushPromises,
  getButtonNames,
  openTab,
  pressButton,
  pressButtonTwice,
} from '../../../test/screen-actions';
import { getTemplateTitles, seedTemplate } from '../../../test/template-factories';
import {
  createTemplateItems,
  deleteTemplate,
  getTemplate,
  getTemplates,
  updateTemplate,
} from '../../db/templates';

let device;
let store;

beforeEach(async () => {
  device = await createTestDevice();
  store = device.store;
});

async function openNewTemplate() {
  await renderApp(device);
  await openTab('Templates');
  await pressButton('New template');
}

async function openEditor(titles = ['Passport', 'Chargers', 'Hat']) {
  const { id } = seedTemplate(store, 'Travel', titles);
  await renderApp(device);
  await openTab('Templates');
  await pressButton(/^Travel,/);
  await pressButton('Edit');
  return id;
}

async function addLine(text) {
  await enterText('Add a line', text);
  fireEvent(screen.getByLabelText('Add a line'), 'submitEditing', { nativeEvent: { text } });
  await flushPromises();
}

function getLineTitles() {
  return getButtonNames(/^Remove /).map((name) => name.replace('Remove ', ''));
}

async function replaceStoredLines(templateId, title) {
  const items = createTemplateItems(store, [{ title, recurrence: null }]);
  await act(async () => updateTemplate(store, templateId, { items }));
}

describe('a new template', () => {
  it('is saved with a typed interval as recurrence', async () => {
    await openNewTemplate();
    await enterText('Template name', 'Chores');
    await addLine('Sheets every 2 weeks');

    await pressButton('Save');

    expect(getTemplates(store)).toMatchObject([
      { name: 'Chores', items: [{ title: 'Sheets', recurrence: { value: 2, unit: 'weeks' } }] },
    ]);
  });

  it('is saved once for a double tap', async () => {
    await openNewTemplate();
    await enterText('Template name', 'Chores');
    await addLine('Sheets');

    await pressButtonTwice('Save');

    expect(getTemplates(store)).toHaveLength(1);
  });

  it('needs a name and a line', async () => {
    await openNewTemplate();

    await pressButton('Save');

    expect(screen.getByText('Give the template a name')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one line to save.')).toBeOnTheScreen();
  });

  it('is not saved with a name alone', async () => {
    await openNewTemplate();
    await enterText('Template name', 'Chores');

    await pressButton('Save');

    expect(getTemplates(store)).toEqual([]);
  });
});

describe('adding lines', () => {
  it('appends pasted lines', async () => {
    await openEditor(['Passport']);

    await enterText('Add a line', '- Tent\n- Stove');

    expect(getLineTitles()).toEqual(['Passport', 'Tent', 'Stove']);
  });

  it('saves a line that was typed without Return', async () => {
    const templateId = await openEditor(['Passport']);
    await enterText('Add a line', 'Tent');

    await pressButton('Save');

    expect(getTemplateTitles(store, templateId)).toEqual(['Passport', 'Tent']);
  });

  it('refuses line 301 and keeps its text', async () => {
    await openEditor(createTitles(300));

    await addLine('One more');

    expect(screen.getByText(/A template holds 300 items/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a line')).toHaveDisplayValue('One more');
  });
});

describe('editing a line', () => {
  it('saves its title and recurrence', async () => {
    const templateId = await openEditor(['Passport']);
    await pressButton('Edit Passport');
    await enterText('Title', 'Check passport');
    await userEvent.press(screen.getByRole('switch', { name: 'Repeat' }));
    await pressButton('Done');

    await pressButton('Save');

    expect(getTemplate(store, templateId).items).toMatchObject([
      { title: 'Check passport', recurrence: { value: 1, unit: 'weeks' } },
    ]);
  });

  it('keeps the edit when the sheet is dismissed', async () => {
    await openEditor(['Passport']);
    await pressButton('Edit Passport');
    await enterText('Title', 'Visa');

    await pressButton('Dismiss');

    expect(getLineTitles()).toEqual(['Visa']);
  });

  it('refuses a blank title', async () => {
    await openEditor();
    await pressButton('Edit Passport');
    await enterText('Title', ' ');

    await pressButton('Done');

    expect(screen.getByText('Give the item a title')).toBeOnTheScreen();
  });
});

describe('removing and moving a line', () => {
  it('removes it', async () => {
    await openEditor();

    await pressButton('Remove Chargers');

    expect(getLineTitles()).toEqual(['Passport', 'Hat']);
  });

  it('restores it at its index with Undo', async () => {
    await openEditor();
    await pressButton('Remove Chargers');

    await pressButton('Undo');

    expect(getLineTitles()).toEqual(['Passport', 'Chargers', 'Hat']);
  });

  it.each([
    ['Hat', 'moveUp', ['Passport', 'Hat', 'Chargers']],
    ['Passport', 'moveDown', ['Chargers', 'Passport', 'Hat']],
    ['Passport', 'moveUp', ['Passport', 'Chargers', 'Hat']],
  ])('handles the accessibility action on %s: %s', async (title, actionName, expectedTitles) => {
    await openEditor();
    const row = screen.getByRole('button', { name: `Edit ${title}` });

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getLineTitles()).toEqual(expectedTitles);
  });
});

describe('closing the editor', () => {
  it('leaves at once without edits', async () => {
    await openEditor();

    await pressButton('Close');

    expect(screen.queryByLabelText('Template name')).not.toBeOnTheScreen();
  });

  it.each([
    ['a new name', () => enterText('Template name', 'Holiday')],
    ['a removed line', () => pressButton('Remove Hat')],
    ['an unsubmitted line', () => enterText('Add a line', 'Tent')],
  ])('asks before discarding %s', async (_, makeEdit) => {
    await openEditor();
    await makeEdit();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

describe('a change from another device while the editor is open', () => {
  it('keeps its rename when only lines are saved', async () => {
    const templateId = await openEditor();
    await pressButton('Remove Hat');
    await act(async () => updateTemplate(store, templateId, { name: 'Holiday' }));

    await pressButton('Save');

    expect(getTemplate(store, templateId).name).toBe('Holiday');
  });

  it('keeps its lines when only the name is saved', async () => {
    const templateId = await openEditor();
    await enterText('Template name', 'Holiday');
    await replaceStoredLines(templateId, 'Tent');

    await pressButton('Save');

    expect(getTemplateTitles(store, templateId)).toEqual(['Tent']);
  });

  it('shows its lines while none was edited here', async () => {
    const templateId = await openEditor();

    await replaceStoredLines(templateId, 'Tent');

    expect(getLineTitles()).toEqual(['Tent']);
  });

  it('does not replace lines that were edited here', async () => {
    const templateId = await openEditor();
    await pressButton('Remove Hat');

    await replaceStoredLines(templateId, 'Tent');

    expect(getLineTitles()).toEqual(['Passport', 'Chargers']);
  });

  it('reports a deletion', async () => {
    const templateId = await openEditor();

    await act(async () => deleteTemplate(store, templateId));

    expect(screen.getByText('Deleted on another phone')).toBeOnTheScreen();
  });

  it('saves the edits as a new template after a deletion', async () => {
    const templateId = await openEditor(['Passport']);
    await addLine('Tent');
    await act(async () => deleteTemplate(store, templateId));

    await pressButton('Save');

    expect(getTemplates(store)).toMatchObject([
      { name: 'Travel', items: [{ title: 'Passport' }, { title: 'Tent' }] },
    ]);
  });
});
