import type { TranslationKey } from '../../i18n/TranslationKey';
import type { Translator } from '../../i18n/Translator';
import { formatTag } from '../../services/radio/formatStationDescription';

const GENRE_KEYS = new Map<string, TranslationKey>([
  ['pop', 'genres.pop'],
  ['rock', 'genres.rock'],
  ['dance', 'genres.dance'],
  ['jazz', 'genres.jazz'],
  ['classical', 'genres.classical'],
  ['hip hop', 'genres.hipHop'],
  ['country', 'genres.country'],
  ['electronic', 'genres.electronic'],
  ['oldies', 'genres.oldies'],
  ['news', 'genres.news'],
  ['talk', 'genres.talk'],
  ['house', 'genres.house'],
  ['techno', 'genres.techno'],
  ['trance', 'genres.trance'],
  ['ambient', 'genres.ambient'],
  ['alternative', 'genres.alternative'],
  ['blues', 'genres.blues'],
  ['soul', 'genres.soul'],
  ['funk', 'genres.funk'],
  ['disco', 'genres.disco'],
  ['r&b', 'genres.rhythmAndBlues'],
  ['rap', 'genres.rap'],
  ['reggae', 'genres.reggae'],
  ['metal', 'genres.metal'],
  ['punk', 'genres.punk'],
  ['indie', 'genres.indie'],
  ['folk', 'genres.folk'],
  ['latin', 'genres.latin'],
  ['world', 'genres.world'],
  ['lounge', 'genres.lounge'],
  ['chillout', 'genres.chillout'],
  ['christian', 'genres.christian'],
  ['gospel', 'genres.gospel'],
  ['schlager', 'genres.schlager'],
  ['salsa', 'genres.salsa'],
  ['swing', 'genres.swing'],
  ['dubstep', 'genres.dubstep'],
  ['sport', 'genres.sport'],
  ['comedy', 'genres.comedy'],
  ['soundtrack', 'genres.soundtrack'],
  ['anime', 'genres.anime'],
  ['top 40', 'genres.top40'],
  ['smooth jazz', 'genres.smoothJazz'],
  ['classic rock', 'genres.classicRock'],
  ['easy listening', 'genres.easyListening'],
  ['drum and bass', 'genres.drumAndBass'],
  ['new age', 'genres.newAge'],
]);

/** Translates the genres that tiles and chips offer. Any other `tag` is the directory's own text. */
export function getGenreName(tag: string, translate: Translator['translate']): string {
  const decade = /^(\d0)s$/.exec(tag)?.[1];
  if (decade) return translate('genres.decade', { decade });
  const key = GENRE_KEYS.get(tag);
  return key ? translate(key) : formatTag(tag);
}
