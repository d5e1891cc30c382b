import { getRandomValues } from 'expo-crypto';
import { Share } from 'react-native';

import { createPhoneServices } from './phone-services';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn((bytes) => bytes.fill(7)) }));
jest.mock('./connectivity', () => ({ observeConnectivity: jest.fn() }));
jest.mock('./expo-notifier', () => ({ createExpoNotifier: jest.fn() }));
jest.mock('./phone-database', () => ({ openPhoneDatabase: jest.fn() }));

const API_URL = 'https://tickback.example.com';

it('names EXPO_PUBLIC_API_URL when the address is missing', () => {
  expect(() => createPhoneServices(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

it('removes a trailing slash from the address', () => {
  expect(createPhoneServices(`${API_URL}/`).apiUrl).toBe(API_URL);
});

it('takes random bytes from expo-crypto, because Hermes has no Web Crypto', () => {
  const bytes = createPhoneServices(API_URL).getRandomBytes(3);

  expect(getRandomValues).toHaveBeenCalledTimes(1);
  expect([...bytes]).toEqual([7, 7, 7]);
});

it("passes text to the system's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await createPhoneServices(API_URL).shareText('Join my list');

  expect(share).toHaveBeenCalledWith({ message: 'Join my list' });
});
