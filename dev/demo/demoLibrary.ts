import type { Artwork } from '../../src/platform/MediaLibrary';
import type { FakeFile, FakeMediaLibrary, FakeVolume } from '../fakes/createFakeMediaLibrary';
import { DEMO_ARTWORK } from './demoArtwork';

export const DEMO_SD_VOLUME_ID = '3a41-09c2';
export const DEMO_USB_VOLUME_ID = '7f10-b55e';
/** A directory that holds one album of six tracks. */
export const DEMO_ALBUM_DIRECTORY_ID = 'internal/Music/Paper Lanterns/Late Ferry';

const DEMO_VOLUMES: FakeVolume[] = [
  { id: DEMO_SD_VOLUME_ID, kind: 'sd', label: 'SD card' },
  { id: DEMO_USB_VOLUME_ID, kind: 'usb', label: 'USB drive', grantedDirectoryPath: '' },
];

interface DemoAlbum {
  volumeId?: string;
  artist: string;
  album: string;
  artwork?: Artwork;
  extension: string;
  titles: string[];
}

const DEMO_ALBUMS: DemoAlbum[] = [
  {
    artist: 'Paper Lanterns',
    album: 'Late Ferry',
    artwork: DEMO_ARTWORK.harbour,
    extension: 'mp3',
    titles: ['Cast Off', 'Copper Sky', 'Salt and Rope', 'Signal Lamp', 'Slack Water', 'Late Ferry'],
  },
  {
    artist: 'Paper Lanterns',
    album: 'Arcades',
    artwork: DEMO_ARTWORK.neon,
    extension: 'm4a',
    titles: ['Insert Coin', 'Violet Hour', 'High Score', 'Last Bus Home'],
  },
  {
    artist: 'Tide Tables',
    album: 'Moon Pull',
    artwork: DEMO_ARTWORK.tide,
    extension: 'flac',
    titles: ['Spring Tide', 'Undertow', 'Sea Glass', 'Marée basse', 'Driftwood'],
  },
  {
    volumeId: DEMO_SD_VOLUME_ID,
    artist: 'Corner Table Trio',
    album: 'Second Set',
    artwork: DEMO_ARTWORK.keys,
    extension: 'ogg',
    titles: ['Café Olé', 'Five to Midnight', 'Brushes', 'Walking Home', 'One More Chorus'],
  },
  {
    volumeId: DEMO_SD_VOLUME_ID,
    artist: 'Тихий ліс',
    album: 'Стежки',
    artwork: DEMO_ARTWORK.pines,
    extension: 'opus',
    titles: ['Світанок', 'Сосни', 'Джерело', 'Вечірня роса'],
  },
  {
    volumeId: DEMO_USB_VOLUME_ID,
    artist: 'Motorway Choir',
    album: 'Road Trip',
    extension: 'mp3',
    titles: ['Fast Lane', 'Services', 'Headlights', '夜行列车'],
  },
];

const LOOSE_FILES: FakeFile[] = [
  { relativePath: 'Download/voice note 2.wav', durationMs: 41_000 },
  { relativePath: 'Download/voice note 10.wav', durationMs: 73_000 },
  {
    relativePath: 'Download/concert.aac',
    title: 'Concerto for Two Bicycles and Orchestra in D minor: II. Adagio ma non troppo (live)',
    artist: 'The Volunteer Philharmonic Orchestra of the Northern Lighthouse Keepers',
    durationMs: 4_212_000,
  },
];

function createAlbumFiles(demoAlbum: DemoAlbum): FakeFile[] {
  const { volumeId, artist, album, artwork, extension, titles } = demoAlbum;
  return titles.map((title, index) => ({
    volumeId,
    relativePath: `Music/${artist}/${album}/0${index + 1} ${title}.${extension}`,
    title,
    artist,
    album,
    artwork,
    trackNo: index + 1,
    durationMs: (170 + ((title.length * 37 + index * 23) % 140)) * 1000,
  }));
}

export const DEMO_FILES = [...DEMO_ALBUMS.flatMap(createAlbumFiles), ...LOOSE_FILES];

export function addDemoLibrary(mediaLibrary: FakeMediaLibrary): void {
  DEMO_VOLUMES.forEach(mediaLibrary.addVolume);
  mediaLibrary.addFiles(DEMO_FILES);
}
