import { findUntranslatedLiterals } from './testing/findUntranslatedLiterals';
import { listMessages } from './testing/listMessages';
import { readSourceFiles } from './testing/readSourceFiles';

/** Literals in text properties that are not language: a colour token and a URL scheme. */
const ALLOWED_LITERALS = [
  'components/Button.tsx: accent',
  'features/radio/components/CustomStationDialog.tsx: https://',
];

const sourceFiles = readSourceFiles();

test('every English key appears in the source', () => {
  const sourceText = sourceFiles.map(({ text }) => text).join('\n');

  const unusedKeys = [...listMessages('en').keys()].filter(
    (key) => !sourceText.includes(`'${key}'`) && !sourceText.includes(`"${key}"`),
  );

  expect(unusedKeys).toEqual([]);
});

test('no component displays an untranslated literal', () => {
  const findings = sourceFiles
    .filter(({ path }) => path.endsWith('.tsx'))
    .flatMap(({ path, text }) =>
      findUntranslatedLiterals(text).map((literal) => `${path}: ${literal}`),
    );

  expect(findings.filter((finding) => !ALLOWED_LITERALS.includes(finding))).toEqual([]);
});

test.each([
  ['<Text>Play</Text>', ['Play']],
  ["<Text>{name ?? 'Unknown'}</Text>", ['Unknown']],
  ['<View aria-label="Play" />', ['Play']],
  ["<Button text={isPlaying ? 'Pause' : 'Play'} />", ['Pause', 'Play']],
  ['<Row subtitle={`${count} tracks`} />', [' tracks']],
  ["const action = { label: 'Remove' };", ['Remove']],
  ['<Button icon="play" text={translate(\'common.play\')} />', []],
  ["<View>{state === 'idle' && <Text>·</Text>}</View>", []],
])('findUntranslatedLiterals(%s) is %j', (sourceText, expected) => {
  expect(findUntranslatedLiterals(sourceText)).toEqual(expected);
});
