import * as fc from 'fast-check';

import { parseCodeInput } from './code-input';
import { buildInviteMessage } from './invite';

describe('parseCodeInput', () => {
  it.each([
    ['lower case', 'k7mq4x'],
    ['spaces', ' K7M Q4X\n'],
    ['a space after each character', 'K 7 M Q 4 X'],
    ['a hyphen', 'k7m-q4x'],
    ['an en dash', 'K7M–Q4X'],
    ['full-width characters', 'Ｋ７ｍ－Ｑ４ｘ'],
    ['Arabic-Indic digits', 'K٧MQ٤X'],
    ['invisible characters', '\u200eK7M\u200bQ4X\u202c'],
    ['quotation marks and a full stop', '“K7MQ4X”.'],
    ['a sentence around it', 'please use k7mq4x thanks'],
    ['a sentence around its halves', 'The code is K7M Q4X, see you'],
    ['a Japanese sentence around it', 'コードはK7MQ4Xです'],
    ['a web link around it', 'https://SERVER.example/invite/K7MQ4X?from=CHAT22'],
    ['an app link around it', 'tickback://join/k7mq4x'],
    ['text directly after its link', 'https://example.com/invite/K7MQ4X10:32'],
  ])('reads a code with %s', (_, text) => {
    expect(parseCodeInput(text, 6)).toEqual({ code: 'K7MQ4X', rejection: null });
  });

  it.each(['MARKET', 'code ABC234', 'https://example.com/invite/ABC234', '🛒', 'רשימת קניות'])(
    'reads the code from the invite message of a list named %s',
    (listName) => {
      const message = buildInviteMessage(listName, 'K7MQ4X', 'https://example.com');

      expect(parseCodeInput(message, 6).code).toBe('K7MQ4X');
    },
  );

  it('reads any code from the invite message of any list', () => {
    const listNames = fc.string({ unit: 'grapheme', maxLength: 60 });
    const codes = fc.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/);

    fc.assert(
      fc.property(listNames, codes, (listName, code) => {
        const message = buildInviteMessage(listName, code, 'http://192.168.2.34:3000');
        expect(parseCodeInput(message, 6).code).toBe(code);
      }),
    );
  });

  it('reads the code from an invite message whose link was cut off', () => {
    const message = buildInviteMessage('MARKET', 'K7MQ4X', 'https://example.com').split('https')[0];

    expect(parseCodeInput(message, 6).code).toBe('K7MQ4X');
  });

  it('reads a confirmation code from the text of its e-mail', () => {
    const text = 'Enter this code in Tickback, on the phone where you asked for it:\n\nK7MQ4XAB';

    expect(parseCodeInput(text, 8).code).toBe('K7MQ4XAB');
  });

  it('appends a typed character in upper case', () => {
    expect(parseCodeInput('K7m', 6, 'K7')).toEqual({ code: 'K7M', rejection: null });
  });

  it('removes the last character on backspace', () => {
    expect(parseCodeInput('K7MQ4', 6, 'K7MQ4X').code).toBe('K7MQ4');
  });

  it('ignores a character typed after a complete code', () => {
    expect(parseCodeInput('K7MQ4XZ', 6, 'K7MQ4X')).toEqual({ code: 'K7MQ4X', rejection: null });
  });

  it.each(['AB', 'ABC234'])('replaces %s with a code that is pasted after it', (previousCode) => {
    expect(parseCodeInput(`${previousCode}k7m-q4x`, 6, previousCode).code).toBe('K7MQ4X');
  });

  it.each(['O', 'o', 'I', 'i', '0', '1', '０'])('rejects the ambiguous %s', (character) => {
    expect(parseCodeInput(`K7${character}`, 6, 'K7')).toEqual({
      code: 'K7',
      rejection: 'ambiguousCharacter',
    });
  });

  it.each(['К', 'é', 'ß'])('rejects the unsupported letter %s', (character) => {
    expect(parseCodeInput(`K7${character}`, 6, 'K7')).toEqual({
      code: 'K7',
      rejection: 'unsupportedCharacter',
    });
  });

  it('keeps the previous code when pasted text contains none', () => {
    expect(parseCodeInput('K7please buy cheese', 6, 'K7')).toEqual({
      code: 'K7',
      rejection: 'noCode',
    });
  });
});
