import type { MediaFile } from '../src/platform/MediaLibrary';

interface Vocabulary {
  words: string[];
  separator: string;
}

function createVocabulary(text: string, separator = ' '): Vocabulary {
  return { words: text.trim().split(/\s+/), separator };
}

const ENGLISH = createVocabulary(`
  Amber Autumn Blue Breath Bridge Broken City Cloud Copper Dance Dawn Deep Desert Distant Dream
  Drive Echo Electric Ember Empty Falling Field Fire First Forest Ghost Glass Golden Gravity Harbour
  Heart Hills Hollow Home Horizon Island Lantern Last Letter Light Long Lost Love Maps Midnight
  Mirror Moon Morning Motion Mountain Neon Night Northern Ocean Orchard Paper Quiet Radio Rain River
  Road Shadow Signal Silver Sky Slow Snow Song Static Stone Storm Summer Sun Thunder Tide Train
  Valley Velvet Violet Water Wave Wild Wind Window Winter Wire Wolves Young`);
const ACCENTED = createVocabulary(`
  Água Árbol Brücke Café Canção Château Cœur Corazón Déjà Éclair Été Forêt Frühling Glück Größe
  Ilusión Lumière Mañana Mélodie Nächte Niño Océan Paixão Rêve São Sehnsucht Straße Sueño Träume`);
const CYRILLIC = createVocabulary(`
  Белый Берег Весна Ветер Вечір Вітер Город Дождь Дорога Звезда Зима Їжак Край Лето Любовь Місто
  Море Мрія Небо Ночь Огонь Осень Пісня Река Свет Серце Сон Тишина Тінь Утро Хвиля Ёлка`);
const CHINESE = createVocabulary(
  `月亮 春天 夜曲 故乡 星空 海洋 时光 远方 青春 晴天 风雨 梦想 花园 城市 山水 回忆 微笑 旅行 秋叶 黎明`,
  '',
);
/** Repeated by share: 70% English, and 10% each of the others. */
const VOCABULARIES = [...Array<Vocabulary>(7).fill(ENGLISH), ACCENTED, CYRILLIC, CHINESE];
const EXTENSIONS = ['mp3', 'mp3', 'mp3', 'mp3', 'flac', 'flac', 'm4a', 'ogg', 'opus', 'wav', 'aac'];
const FIRST_MODIFIED_SECONDS = Date.UTC(2012, 0, 1) / 1000;
const MODIFIED_RANGE_SECONDS = 400_000_000;
const BYTES_PER_MS = 32;

/**
 * Generates `trackCount` files as `Music/<artist>/<album>/<number> <title>`, with two-disc albums
 * and untagged downloads among them. The same `seed` gives the same files.
 */
export function generateLibrary(trackCount: number, seed = 1): MediaFile[] {
  let state = seed >>> 0;
  const filesByPath = new Map<string, MediaFile>();
  const artists = new Set<string>();

  /** A linear congruential generator; both bounds are inclusive. */
  function drawInteger(minimum: number, maximum: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + Math.floor((state / 2 ** 32) * (maximum - minimum + 1));
  }

  function drawItem<Item>(items: readonly Item[]): Item {
    return items[drawInteger(0, items.length - 1)] as Item;
  }

  function drawName({ words, separator }: Vocabulary, minimum: number, maximum: number): string {
    const wordCount = drawInteger(minimum, maximum);
    return Array.from({ length: wordCount }, () => drawItem(words)).join(separator);
  }

  function addFile(relativePath: string, tags: Partial<MediaFile>): void {
    if (filesByPath.size >= trackCount) return;
    const durationMs = drawInteger(90_000, 420_000);
    filesByPath.set(relativePath, {
      relativePath,
      durationMs,
      sizeBytes: durationMs * BYTES_PER_MS + drawInteger(0, 200_000),
      lastModifiedMs: (FIRST_MODIFIED_SECONDS + drawInteger(0, MODIFIED_RANGE_SECONDS)) * 1000,
      ...tags,
    });
  }

  function addAlbum(artist: string, vocabulary: Vocabulary): void {
    const album = drawName(vocabulary, 2, 3);
    const extension = drawItem(EXTENSIONS);
    const discNumbers = drawInteger(1, 20) === 1 ? [1, 2] : [undefined];
    for (const discNo of discNumbers) {
      const directoryPath = `Music/${artist}/${album}${discNo ? `/CD ${discNo}` : ''}`;
      const discTrackCount = drawInteger(6, 16);
      for (let trackNo = 1; trackNo <= discTrackCount; trackNo += 1) {
        const title = drawName(vocabulary, 1, 4);
        const fileName = `${String(trackNo).padStart(2, '0')} ${title}.${extension}`;
        addFile(`${directoryPath}/${fileName}`, { title, artist, album, discNo, trackNo });
      }
    }
  }

  while (filesByPath.size < trackCount) {
    const vocabulary = drawItem(VOCABULARIES);
    const artist = drawName(vocabulary, 2, 3);
    if (artists.has(artist)) continue;
    artists.add(artist);
    for (let count = drawInteger(1, 6); count > 0; count -= 1) addAlbum(artist, vocabulary);
    if (drawInteger(1, 3) === 1) {
      addFile(`Download/${artist} - ${drawName(vocabulary, 1, 3)}.mp3`, {});
    }
  }
  return [...filesByPath.values()];
}
