import { NavigationContainer } from '@react-navigation/native';

import { RuntimeContext } from '../src/providers/runtime-context';
import type { TestDevice } from './create-test-device';
import { renderComponent } from './render-component';

/** Renders `element` on the device's runtime, without starting the automatic sync. */
export function renderWithRuntime(device: TestDevice, element) {
  return renderComponent(
    <RuntimeContext value={device.runtime}>
      <NavigationContainer>{element}</NavigationContainer>
    </RuntimeContext>,
  );
}
