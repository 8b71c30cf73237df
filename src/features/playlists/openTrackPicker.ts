import { router } from 'expo-router';

export function openTrackPicker(playlistId: string): void {
  router.push({ pathname: '/playlists/add-tracks', params: { playlistId } });
}
