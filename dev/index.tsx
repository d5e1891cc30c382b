import { registerRootComponent } from 'expo';

import { App } from '../src/app';
import { getLists } from '../src/db/lists';
import { createRuntimeLoader } from '../src/platform/runtime-loader';
import { emulatePhone } from './phone-emulation';
import { createPreviewServices } from './preview-services';
import { SAMPLE_SEED } from './sample-data';
import { applySeed } from './seed';
import { exposeTestHooks } from './test-hooks';

const loadRuntime = createRuntimeLoader(createPreviewServices());

async function loadSampleData(): Promise<void> {
  const { store } = await loadRuntime();
  if (getLists(store).length === 0) {
    await applySeed(store, SAMPLE_SEED);
  }
}

function Preview() {
  return <App loadRuntime={loadRuntime} />;
}

emulatePhone();
exposeTestHooks(loadRuntime);
if (new URLSearchParams(location.search).has('sample')) {
  void loadSampleData();
}
registerRootComponent(Preview);
