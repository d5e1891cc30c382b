import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/render-component';
import { TextField } from './text-field';

it('shows no counter far from the limit', async () => {
  await renderComponent(<TextField label="Name" value="Maya" lengthLimit={10} />);

  expect(screen.queryByText(/\/10/)).toBeNull();
});

it('counts an emoji as one character near the limit', async () => {
  await renderComponent(<TextField label="Name" value={'🥕'.repeat(9)} lengthLimit={10} />);

  expect(screen.getByText('9/10')).toBeOnTheScreen();
});
