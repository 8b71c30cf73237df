import { compareResourceNames } from './compareResourceNames';

const RESOURCES = [
  { filePath: 'main/res/layout/row.xml', text: '<TextView android:id="@+id/title" />' },
  { filePath: 'main/res/values/strings.xml', text: '<string name="label">Foldtone</string>' },
];

test.each([
  ['View.kt', 'bind(R.layout.row, R.id.title, R.string.label, android.R.id.background)'],
  ['main/res/xml/provider.xml', '<a label="@string/label" color="@android:color/white" />'],
])('%s with defined and framework resources has no problems', (filePath, text) => {
  expect(compareResourceNames([...RESOURCES, { filePath, text }])).toEqual([]);
});

test.each([
  ['View.kt', 'bind(R.id.subtitle)', 'id/subtitle'],
  ['main/AndroidManifest.xml', '<a resource="@xml/provider" />', 'xml/provider'],
  ['main/res/values-de/strings.xml', '<string name="hint">Tippen</string>', 'string/hint'],
])('%s with %s reports %s', (filePath, text, resourceName) => {
  expect(compareResourceNames([...RESOURCES, { filePath, text }])).toEqual([
    `"${resourceName}" is in ${filePath} but not in the default resources`,
  ]);
});
