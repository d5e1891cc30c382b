import { act, render } from '@testing-library/react-native';

import { OverlayHost } from '../src/components/overlay-host';
import { ToastHost } from '../src/components/toast-host';
import { AppProviders } from '../src/providers/app-providers';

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
  await act(async () => {});
}
