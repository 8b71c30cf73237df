import { addDemoLibrary } from '../../dev/demo/demoLibrary';
import { createFakePlatform, type FakePlatform } from '../../dev/fakes/createFakePlatform';
import { createFakeScheduler } from '../../dev/fakes/createFakeScheduler';
import { createServices, type Services } from '../../src/services/createServices';

/** A fake device that holds the demo library, with every permission granted. */
export function createDemoPlatform(): FakePlatform {
  const platform = createFakePlatform(createFakeScheduler());
  addDemoLibrary(platform.mediaLibrary);
  return platform;
}

/** Starts the real services and waits for the restore and the first scan. */
export async function startServices(platform: FakePlatform): Promise<Services> {
  const services = createServices(platform);
  await services.restoration;
  await platform.scheduler.advanceTime(0);
  return services;
}
