import { createUniqueName, validateName } from './validateName';

describe('validateName', () => {
  it.each([
    ['spaces only', '   ', 'empty'],
    ['80 characters between spaces', ` ${'a'.repeat(80)} `, null],
    ['80 emoji', '🎵'.repeat(80), null],
    ['81 characters', 'a'.repeat(81), 'tooLong'],
    ['an existing name in another case', ' CAFÉ', 'duplicate'],
    ['an existing name with a decomposed accent', 'Cafe\u0301', 'duplicate'],
    ['an existing name without its accent', 'Cafe', null],
  ])('for %s returns the matching result', (_description, name, expected) => {
    expect(validateName(name, ['Café'])).toBe(expected);
  });
});

describe('createUniqueName', () => {
  it('returns an unused name unchanged', () => {
    expect(createUniqueName('Run', ['Walk'])).toBe('Run');
  });

  it('appends the first unused number', () => {
    expect(createUniqueName('Run', ['run', 'Run (2)'])).toBe('Run (3)');
  });

  it('shortens a name so that its number fits in 80 characters', () => {
    expect(createUniqueName('a'.repeat(90), ['a'.repeat(80)])).toBe(`${'a'.repeat(76)} (2)`);
  });
});
