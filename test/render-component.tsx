import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';

import { OverlayHost } from '../src/components/overlay-host';
import { ToastHost } from '../src/components/toast-host';
import { AppProviders } from '../src/providers/app-providers';
import { RuntimeContext } from '../src/providers/runtime-context';
import type { TestDevice } from './create-test-device';
import { flushPromises } from './screen-actions';

function Providers({ children }) {
  return (
    <AppProviders>
      <OverlayHost>{children}</OverlayHost>
      <ToastHost bottomInset={0} />
    </AppProviders>
  );
}

/** Renders `element` with the theme, overlays and toasts, but no navigator and no runtime. */
export async function renderComponent(element) {
  render(element, { wrapper: Providers });
  await flushPromises();
}

/** Renders `element` on the device's runtime, without starting the automatic sync. */
export function renderWithRuntime(device: TestDevice, element) {
  return renderComponent(
    <RuntimeContext value={device.runtime}>
      <NavigationContainer>{element}</NavigationContainer>
    </RuntimeContext>,
  );
}
