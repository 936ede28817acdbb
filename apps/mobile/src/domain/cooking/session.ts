import {
  parseDurationSeconds,
  scaleQuantity,
  type Ingredient,
  type RecipeStep,
} from '@crisper/shared';
import type { Timestamp } from '../dates';
import type { Recipe } from '../recipes/recipe';
import {
  applyTimerCommand,
  createIdleTimer,
  getRemainingMs,
  type CookingTimer,
  type TimerCommand,
} from './timer';

/** The recipe being cooked. It is a copy, so it outlives the suggestion that it came from. */
export interface CookingSession {
  id: string;
  recipeId: string;
  title: string;
  servings: number;
  /** Scaled to `servings`. */
  ingredients: Ingredient[];
  steps: RecipeStep[];
  usesItemIds: string[];
  usedItemNames: string[];
  stepIndex: number;
  /** At most one per step, in step order. */
  timers: CookingTimer[];
}

export function createCookingSession(id: string, recipe: Recipe, servings: number): CookingSession {
  const { title, steps, usesItemIds, usedItemNames } = recipe;
  const ingredients = recipe.ingredients.map(({ name, qty }) => ({
    name,
    qty: scaleQuantity(qty, servings / recipe.servings),
  }));
  return {
    id,
    recipeId: recipe.id,
    title,
    servings,
    ingredients,
    steps,
    usesItemIds,
    usedItemNames,
    stepIndex: 0,
    timers: [],
  };
}

export function findStartedTimer(
  session: CookingSession,
  stepIndex: number,
): CookingTimer | undefined {
  return session.timers.find((timer) => timer.stepIndex === stepIndex);
}

/** Returns the step's timer, started or idle, or undefined when the step has no duration. */
export function findStepTimer(
  session: CookingSession,
  stepIndex: number,
): CookingTimer | undefined {
  const step = session.steps[stepIndex];
  const durationSeconds = step && (step.timerSeconds ?? parseDurationSeconds(step.text));
  if (!durationSeconds) return undefined;
  return findStartedTimer(session, stepIndex) ?? createIdleTimer(stepIndex, durationSeconds);
}

export function changeStepTimer(
  session: CookingSession,
  stepIndex: number,
  command: TimerCommand,
  now: Timestamp,
): CookingSession {
  const timer = findStepTimer(session, stepIndex);
  const nextTimer = timer && applyTimerCommand(timer, command, now);
  const timers = session.timers
    .filter((otherTimer) => otherTimer.stepIndex !== stepIndex)
    .concat(nextTimer ?? [])
    .sort((first, second) => first.stepIndex - second.stepIndex);
  return { ...session, timers };
}

/** Leaving a step dismisses its finished timer, which the cook has seen. */
export function selectStep(
  session: CookingSession,
  stepIndex: number,
  now: Timestamp,
): CookingSession {
  if (!session.steps[stepIndex]) return session;
  const timers = session.timers.filter(
    (timer) => timer.stepIndex !== session.stepIndex || getRemainingMs(timer, now) > 0,
  );
  return { ...session, stepIndex, timers };
}

export function formatStepPosition({ stepIndex, steps }: CookingSession): string {
  return `Step ${stepIndex + 1} of ${steps.length}`;
}

/** Returns the timer with the earliest deadline, finished ones included, else a paused one. */
export function findNextTimer({ timers }: CookingSession): CookingTimer | undefined {
  const [earliestTimer] = timers
    .filter((timer) => timer.state === 'running')
    .sort((first, second) => first.deadline - second.deadline);
  return earliestTimer ?? timers[0];
}

export function hasRunningTimer({ timers }: CookingSession, now: Timestamp): boolean {
  return timers.some((timer) => timer.state === 'running' && timer.deadline > now);
}
