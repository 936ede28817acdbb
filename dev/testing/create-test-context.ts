import type { Records } from '../../apps/mobile/src/database/records';
import type { AppContext } from '../../apps/mobile/src/store/app-context';
import { createAppContext } from '../../apps/mobile/src/store/create-app-context';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { seedRecords } from '../fixtures/seed-records';

export interface TestContext extends AppContext {
  services: FakeServices;
}

/** An onboarded app without screens, on real SQLite, for tests of actions and for benchmarks. */
export async function createTestContext(records: Partial<Records> = {}): Promise<TestContext> {
  const services = await createFakeServices();
  const context = await createAppContext(services);
  await seedRecords(context, records);
  return { ...context, services };
}
