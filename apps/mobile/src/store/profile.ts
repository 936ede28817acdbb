import { findProfile, saveProfile } from '../database/repositories/profiles';
import { createDefaultProfile, type Profile, type SetupAnswers } from '../domain/profile';
import type { AppContext, AppState } from './app-context';
import { commit } from './commit';
import { setFlag } from './flags';

/** For code that runs only after onboarding. */
export function selectProfile(state: AppState): Profile {
  if (!state.profile) throw new Error('state.profile is undefined: onboarding is not finished.');
  return state.profile;
}

export function updateProfile(context: AppContext, changes: Partial<Profile>): Promise<void> {
  return commit(context, async (connection, { now }) => {
    const profile =
      (await findProfile(connection)) ?? createDefaultProfile(context.services.createId(), now);
    await saveProfile(connection, { ...profile, ...changes });
  });
}

export async function finishOnboarding(context: AppContext, answers: SetupAnswers): Promise<void> {
  await setFlag(context, 'onboarding_done');
  await updateProfile(context, answers);
}
