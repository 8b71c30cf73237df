import type { MediaLibrary, MountedVolume, PermissionStatus } from '../../platform/MediaLibrary';

export interface AccessChange {
  gainedVolumeIds: string[];
  lostVolumeIds: string[];
}

/** Tracks which volumes the app can read: those that are mounted, with the permission or a grant. */
export interface VolumeAccess {
  getPermission(): PermissionStatus;
  getMountedVolumes(): readonly MountedVolume[];
  getAvailableVolumes(): readonly MountedVolume[];
  findAvailableVolume(volumeId: string): MountedVolume | undefined;
  /** Asks the system again. Never rejects: a failed query keeps its previous answer. */
  refreshAccess(): Promise<void>;
}

function subtractVolumes(left: MountedVolume[], right: MountedVolume[]): string[] {
  return left.map(({ id }) => id).filter((id) => !right.some((volume) => volume.id === id));
}

export function createVolumeAccess(
  mediaLibrary: MediaLibrary,
  onRefresh: (change: AccessChange) => void,
): VolumeAccess {
  let permission: PermissionStatus = 'undetermined';
  let mountedVolumes: MountedVolume[] = [];
  let availableVolumes: MountedVolume[] = [];
  let lastRefresh: Promise<unknown> = Promise.resolve();

  function isReadable(volume: MountedVolume): boolean {
    return volume.kind === 'usb' ? volume.grantedDirectoryPath !== null : permission === 'granted';
  }

  async function refreshAccess(previousRefresh: Promise<unknown>): Promise<void> {
    // Awaiting the previous refresh applies the answers in the order of their queries.
    const [latestPermission, latestVolumes] = await Promise.all([
      mediaLibrary.getPermissionStatus().catch(() => undefined),
      mediaLibrary.listMountedVolumes().catch(() => undefined),
      previousRefresh,
    ]);
    const previousVolumes = availableVolumes;
    permission = latestPermission ?? permission;
    mountedVolumes = latestVolumes ?? mountedVolumes;
    availableVolumes = mountedVolumes.filter(isReadable);
    onRefresh({
      gainedVolumeIds: subtractVolumes(availableVolumes, previousVolumes),
      lostVolumeIds: subtractVolumes(previousVolumes, availableVolumes),
    });
  }

  return {
    getPermission: () => permission,
    getMountedVolumes: () => mountedVolumes,
    getAvailableVolumes: () => availableVolumes,
    findAvailableVolume: (volumeId) => availableVolumes.find(({ id }) => id === volumeId),
    refreshAccess() {
      const refresh = refreshAccess(lastRefresh);
      lastRefresh = Promise.allSettled([refresh]);
      return refresh;
    },
  };
}
