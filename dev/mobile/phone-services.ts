import type { Services } from '../../apps/mobile/src/services/services';

export async function createPhoneServices(): Promise<Omit<Services, 'clock' | 'apiClient'>> {
  throw new Error('Pending the adapters.');
}
