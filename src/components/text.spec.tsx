import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/render-component';
import { Text } from './text';

it('grows to at most twice its size with the system setting', async () => {
  await renderComponent(<Text>Milk</Text>);

  expect(screen.getByText('Milk')).toHaveProp('maxFontSizeMultiplier', 2);
});
