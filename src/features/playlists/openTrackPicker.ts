import { router } from 'expo-router';

export function openTrackPicker(playlistId: string): void {
  router.navigate({ pathname: '/playlists/add-tracks', params: { playlistId } });
}
