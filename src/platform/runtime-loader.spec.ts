import { createRuntime } from '../runtime';
import { createRuntimeLoader } from './runtime-loader';

jest.mock('../runtime', () => ({ createRuntime: jest.fn(async () => ({})) }));

it('gives concurrent callers the same runtime', async () => {
  const loadRuntime = createRuntimeLoader({});

  const [firstRuntime, secondRuntime] = await Promise.all([loadRuntime(), loadRuntime()]);

  expect(secondRuntime).toBe(firstRuntime);
});

it('loads again after a failure', async () => {
  const loadRuntime = createRuntimeLoader({});
  createRuntime.mockRejectedValueOnce(new Error('unable to open database file'));
  await expect(loadRuntime()).rejects.toThrow('unable to open database file');

  await expect(loadRuntime()).resolves.toEqual({});
});
