import { pressControl, setPermission, waitForText } from '../../support/app-actions';
import type { Scenario } from '../scenario';

export const captureOnboarding: Scenario = async (page, capture) => {
  await setPermission(page, 'camera', 'undetermined');
  await setPermission(page, 'notifier', 'undetermined');
  await waitForText(page, 'Welcome to Crisper');
  await capture('onboarding-welcome');
  await pressControl(page, 'Get started');
  await capture('onboarding-household');
  await pressControl(page, 'Continue');
  await capture('onboarding-shopping');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Vegetarian', 'checkbox');
  await pressControl(page, 'Gluten-free', 'checkbox');
  await capture('onboarding-diets');
  await pressControl(page, 'Continue');
  await capture('onboarding-cooking-style');
  await pressControl(page, 'Continue');
  await capture('onboarding-permissions');
  await pressControl(page, 'Turn on the camera');
  await setPermission(page, 'notifier', 'denied');
  await capture('onboarding-permissions-answered');
  await pressControl(page, 'Finish');
  await waitForText(page, 'Your fridge');
  await capture('home-empty');
};
