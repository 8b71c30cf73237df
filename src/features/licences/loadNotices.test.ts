import { dependencies } from '../../../package.json';
import { loadNotices } from './loadNotices';

const { components, licenceTexts } = loadNotices();

test('every dependency in package.json has a notice (update with `npm run licences`)', () => {
  const names = components.map(({ name }) => name);
  expect(Object.keys(dependencies).filter((name) => !names.includes(name))).toEqual([]);
});

test('the licence of every component has a text', () => {
  expect(components.filter(({ licenceId }) => !licenceTexts[licenceId]?.length)).toEqual([]);
});

test('every component has a copyright line', () => {
  expect(components.filter(({ copyright }) => !copyright.startsWith('Copyright '))).toEqual([]);
});
