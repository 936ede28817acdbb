import type { Profile } from '../../domain/profile';
import type { Connection } from '../database';
import { profiles } from '../schema';

export function findProfile(connection: Connection): Promise<Profile | undefined> {
  return connection.select().from(profiles).get();
}

export async function saveProfile(connection: Connection, profile: Profile): Promise<void> {
  await connection
    .insert(profiles)
    .values(profile)
    .onConflictDoUpdate({ target: profiles.id, set: profile });
}
