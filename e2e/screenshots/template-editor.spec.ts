import { getButton, getTextbox, openTab, SAMPLE_SEED, test, waitUntilSynced } from '../support';
import { buildTitles, getSummaryButton, openTemplateEditor } from '../support/template-flows';

test('filled, with the line sheet and the discard dialog', async ({ device, page, capture }) => {
  await device.seed(SAMPLE_SEED);
  await openTemplateEditor(page, 'Deep clean');
  await capture(page, 'template-editor', { hasLargeText: true });
  await getSummaryButton(page, 'Edit Descale the kettle').click();
  await capture(page, 'template-editor-line', { hasLargeText: true });
  await getTextbox(page, 'Title').fill('');
  await capture(page, 'template-editor-line-error');
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });
  await capture(page, 'template-editor-line-discard');
  await getButton(page, 'Discard').click();
  await getTextbox(page, 'Add a line').fill('Clean the gutters every 26 weeks');
  await capture(page, 'template-editor-typing');
  await getButton(page, 'Close').click();
  await capture(page, 'template-editor-discard');
});

test('new, and saved while empty', async ({ page, capture }) => {
  await openTab(page, 'Templates');
  await getButton(page, 'New template').click();
  await capture(page, 'template-editor-new');
  await getButton(page, 'Save').click();
  await capture(page, 'template-editor-errors');
});

test('long and right-to-left lines', async ({ device, page, capture }) => {
  const recurrence = { value: 12, unit: 'weeks' };
  const longTitle = 'Move the sofa and the bookcase, then vacuum behind them and wipe the skirting';
  const items = [{ title: longTitle, recurrence }, 'לנקות את התנור', '🧽 Sponges'];
  await device.seed({ templates: [{ name: 'Deep clean', items }] });
  await openTemplateEditor(page, 'Deep clean');
  await capture(page, 'template-editor-long');
});

test('toast after removing a line', async ({ device, page, capture }) => {
  await device.seed(SAMPLE_SEED);
  await openTemplateEditor(page, 'Travel');
  await getButton(page, 'Remove Passport').click();
  await capture(page, 'template-editor-remove-toast', { toastText: 'Removed' });
});

test('at the limit', async ({ device, page, capture }) => {
  await device.seed({ templates: [{ name: 'Stocktake', items: buildTitles(300) }] });
  await openTemplateEditor(page, 'Stocktake');
  await getTextbox(page, 'Add a line').fill('One more');
  await getTextbox(page, 'Add a line').press('Enter');
  await capture(page, 'template-editor-limit', { toastText: 'A template holds' });
});

test('deleted on another device', async ({ device, page, capture, server }) => {
  await device.seed(SAMPLE_SEED);
  await waitUntilSynced(page);
  await openTemplateEditor(page, 'Deep clean');
  await deleteTemplateOnServer(server.url, await device.getTokens(), 'Deep clean');
  await device.moveToBackground();
  await device.moveToForeground();
  await page.getByText('Deleted on another phone').waitFor();
  await capture(page, 'template-editor-deleted');
});

async function deleteTemplateOnServer(serverUrl, { accessToken }, name) {
  const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
  const { templates } = await (await fetch(`${serverUrl}/sync/pull`, { headers })).json();
  const change = {
    id: 'delete-template-00001',
    entity: 'template',
    entityId: templates.find((template) => template.name === name).id,
    op: 'delete',
    payload: {},
    createdAt: new Date().toISOString(),
  };
  const body = JSON.stringify({ changes: [change] });
  await fetch(`${serverUrl}/sync/push`, { method: 'POST', headers, body });
}
