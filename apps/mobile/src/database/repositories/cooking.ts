import { eq } from 'drizzle-orm/sql';
import type { CookingSession } from '../../domain/cooking/session';
import type { Connection } from '../database';
import { cookingSessions } from '../schema';

export function findCookingSession(connection: Connection): Promise<CookingSession | undefined> {
  return connection.select().from(cookingSessions).get();
}

/** Replaces the stored session. Call it inside a transaction. */
export async function saveCookingSession(
  connection: Connection,
  session: CookingSession,
): Promise<void> {
  await connection.delete(cookingSessions);
  await connection.insert(cookingSessions).values(session);
}

/** Returns the deleted session, or undefined when it was already gone. */
export async function deleteCookingSession(
  connection: Connection,
  sessionId: string,
): Promise<CookingSession | undefined> {
  const [session] = await connection
    .delete(cookingSessions)
    .where(eq(cookingSessions.id, sessionId))
    .returning();
  return session;
}
