import { NativeTextTracker } from './native-text-tracker';

function createClearedTracker(clearedText) {
  const tracker = new NativeTextTracker();
  tracker.read(clearedText);
  tracker.markCleared();
  return tracker;
}

describe('NativeTextTracker', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('removes the cleared text for as long as the input reports it', () => {
    const tracker = createClearedTracker('Milk');

    const texts = ['MilkE', 'MilkEg', 'Egg'].map((text) => tracker.read(text));

    expect(texts).toEqual(['E', 'Eg', 'Egg']);
  });

  it('keeps the same title when it is typed again', () => {
    const tracker = createClearedTracker('a');

    expect(['a', 'aa'].map((text) => tracker.read(text))).toEqual(['a', 'aa']);
  });

  it('keeps pasted text that begins with the cleared text', () => {
    expect(createClearedTracker('Milk').read('Milk powder')).toBe('Milk powder');
  });

  it('keeps a word that is entered whole after the timeout', () => {
    const tracker = createClearedTracker('Egg');
    jest.runAllTimers();

    expect(tracker.read('Eggs')).toBe('Eggs');
  });

  it('submits nothing for a second Return before the input is cleared', () => {
    expect(createClearedTracker('Milk').readSubmitted('Milk')).toBe('');
  });
});
