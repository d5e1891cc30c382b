import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '../../test/render-component';
import { TimePicker } from './time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const nativePicker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
const props = { isVisible: true, time: '08:05', onChange: jest.fn(), onDismiss: jest.fn() };

beforeEach(() => jest.clearAllMocks());

it('opens no picker while it is not visible', async () => {
  await renderComponent(<TimePicker {...props} isVisible={false} />);

  expect(nativePicker).not.toHaveBeenCalled();
});

it('opens the platform’s picker at the given time', async () => {
  await renderComponent(<TimePicker {...props} />);

  expect(nativePicker.mock.lastCall[0]).toMatchObject({
    mode: 'time',
    value: new Date('2000-01-01T08:05Z'),
    timeZoneName: 'UTC',
  });
});

it('reports the picked time as "HH:mm"', async () => {
  await renderComponent(<TimePicker {...props} />);

  nativePicker.mock.lastCall[0].onValueChange({}, new Date('2000-01-01T00:07Z'));

  expect(props.onChange).toHaveBeenCalledWith('00:07');
});

it('opens Android’s dialog only once across renders', async () => {
  await renderComponent(<TimePicker {...props} />);

  screen.rerender(<TimePicker {...props} onChange={jest.fn()} />);

  const expectedCount = Platform.select({ ios: 0, android: 1 });
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(expectedCount);
});
