import type { Connection } from '../../database/database';
import {
  deleteCookingSession,
  findCookingSession,
  saveCookingSession,
} from '../../database/repositories/cooking';
import {
  changeStepTimer,
  createCookingSession,
  selectStep,
  type CookingSession,
} from '../../domain/cooking/session';
import type { TimerCommand } from '../../domain/cooking/timer';
import type { Timestamp } from '../../domain/dates';
import type { Recipe } from '../../domain/recipes/recipe';
import type { AppContext } from '../app-context';
import { commit } from '../commit';
import { dismissNotice, showNotice } from '../notices';

export async function loadCookingSession(connection: Connection): Promise<CookingSession | null> {
  return (await findCookingSession(connection)) ?? null;
}

function offerToResume(context: AppContext, stoppedSession: CookingSession): void {
  showNotice(context, {
    message: `Stopped cooking ${stoppedSession.title}`,
    undo: () => commit(context, (connection) => saveCookingSession(connection, stoppedSession)),
  });
}

/** The recipe being cooked keeps its step and its timers. Another one is stopped, with Undo. */
export async function startCooking(
  context: AppContext,
  recipe: Recipe,
  servings: number,
): Promise<void> {
  const newSession = createCookingSession(context.services.createId(), recipe, servings);
  const stoppedSession = await commit(context, async (connection) => {
    const session = await findCookingSession(connection);
    if (session?.recipeId !== recipe.id) {
      await saveCookingSession(connection, newSession);
      return session;
    }
    const { id, stepIndex, timers } = session;
    await saveCookingSession(connection, { ...newSession, id, stepIndex, timers });
    return undefined;
  });
  if (stoppedSession) offerToResume(context, stoppedSession);
  // An earlier Undo could replace this session with another.
  else dismissNotice(context);
}

/** Ends the session without marking any item, and offers Undo. */
export async function stopCooking(context: AppContext, sessionId: string): Promise<void> {
  const session = await commit(context, (connection) =>
    deleteCookingSession(connection, sessionId),
  );
  if (session) offerToResume(context, session);
}

function updateSession(
  context: AppContext,
  getNextSession: (session: CookingSession, now: Timestamp) => CookingSession,
): Promise<void> {
  return commit(context, async (connection, { now }) => {
    const session = await findCookingSession(connection);
    if (session) await saveCookingSession(connection, getNextSession(session, now));
  });
}

/** Ignores a `stepIndex` that is out of range, as after a swipe past the last step. */
export function goToStep(context: AppContext, stepIndex: number): Promise<void> {
  return updateSession(context, (session, now) => selectStep(session, stepIndex, now));
}

export function controlTimer(
  context: AppContext,
  stepIndex: number,
  command: TimerCommand,
): Promise<void> {
  return updateSession(context, (session, now) =>
    changeStepTimer(session, stepIndex, command, now),
  );
}
