import type { TranslationKey, TranslationParams } from '../../i18n/TranslationKey';
import { MAX_NAME_LENGTH } from '../../lib/validateName';
import { MAX_PLAYLIST_COUNT, MAX_PLAYLIST_ITEM_COUNT, MAX_TOTAL_ITEM_COUNT } from './Playlist';
import type { PlaylistError } from './PlaylistService';

/** The arguments of `translate`. */
export type Message = [key: TranslationKey, params?: TranslationParams];

export const PLAYLIST_ERROR_MESSAGES: Record<PlaylistError, Message> = {
  empty: ['playlists.errorNameEmpty'],
  tooLong: ['playlists.errorNameTooLong', { limit: MAX_NAME_LENGTH }],
  duplicate: ['playlists.errorNameDuplicate'],
  tooManyPlaylists: ['playlists.errorTooManyPlaylists', { limit: MAX_PLAYLIST_COUNT }],
  playlistFull: ['playlists.errorPlaylistFull', { limit: MAX_PLAYLIST_ITEM_COUNT }],
  tooManyItems: ['playlists.errorTooManyItems', { limit: MAX_TOTAL_ITEM_COUNT }],
  notFound: ['playlists.errorNotFound'],
  unavailable: ['playlists.errorUnavailable'],
};
