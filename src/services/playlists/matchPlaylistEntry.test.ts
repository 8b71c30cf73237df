import { createPathMatcher } from './createPathMatcher';
import { matchPlaylistEntry } from './matchPlaylistEntry';

const matcher = createPathMatcher();
matcher.addTrack('halo', '/storage/emulated/0/Music/Beyoncé/Halo #1.mp3');
matcher.addTrack('introA', '/storage/emulated/0/Music/A/Intro.mp3');
matcher.addTrack('introB', '/storage/emulated/0/Music/B/Intro.mp3');
matcher.addTrack('introBOnSd', '/storage/1234-ABCD/Music/B/Intro.mp3');
matcher.addTrack('percent', '/storage/emulated/0/Music/100%25.mp3');

it.each([
  ['/storage/emulated/0/Music/Beyoncé/Halo #1.mp3', 'halo'],
  ['D:\\Users\\me\\Music\\Beyoncé\\Halo #1.mp3', 'halo'],
  ['"D:\\Beyoncé\\Halo #1.mp3"', 'halo'],
  ['\\\\nas\\share\\Halo #1.mp3', 'halo'],
  ['file:///C:/Music/Beyonc%C3%A9/Halo%20%231.mp3', 'halo'],
  ['Beyonc%C3%A9/Halo%20%231.mp3', 'halo'],
  ['BEYONCE\u0301/HALO #1.MP3', 'halo'],
  ['../A/./Intro.mp3', 'introA'],
  ['/home/me/a/intro.mp3', 'introA'],
  ['/storage/1234-ABCD/Music/B/Intro.mp3', 'introBOnSd'],
  ['/sdcard/Music/B/Intro.mp3', 'introB'],
  ['primary/Music/B/Intro.mp3', 'introB'],
  ['100%25.mp3', 'percent'],
])('matches %s to the track %s', (entry, trackId) => {
  expect(matchPlaylistEntry(matcher, entry, '')).toEqual({ trackId });
});

it.each([
  ['Intro.mp3', 'ambiguous'],
  ['C:\\Music\\B\\Intro.mp3', 'ambiguous'],
  ['Music/A/Outro.mp3', 'notFound'],
  ['ntro.mp3', 'notFound'],
  ['http://example.test/A/Intro.mp3', 'stream'],
  ['Music/Caf\uFFFD.mp3', 'notUtf8'],
  ['C:\\Bj\uFFFDrk\\Halo #1.mp3', 'notUtf8'],
  ['file:///Music/Caf%E9.mp3', 'notUtf8'],
])('leaves %s unmatched as %s', (entry, reason) => {
  expect(matchPlaylistEntry(matcher, entry, '')).toEqual({ reason });
});

it('resolves a bare file name against the directory of the playlist file', () => {
  expect(matchPlaylistEntry(matcher, 'Intro.mp3', 'Music/A')).toEqual({ trackId: 'introA' });
});
