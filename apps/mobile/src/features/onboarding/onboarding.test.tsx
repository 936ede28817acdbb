import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../../dev/fakes/fake-services';
import { launchApp, pressControl } from '../../../../../dev/testing/render-app';
import { createStockedContext, exportText } from '../../../../../dev/testing/user-data';

async function launchFreshInstall(initialUrl) {
  const services = await createFakeServices();
  services.camera.permission.status = 'undetermined';
  services.notifier.permission.status = 'undetermined';
  return launchApp(services, initialUrl);
}

async function pressContinue(pressCount) {
  for (let index = 0; index < pressCount; index += 1) await pressControl('Continue');
}

async function goToPermissions() {
  await pressControl('Get started');
  await pressContinue(4);
}

it('acceptance check 1: finishing onboarding shows the empty Home with its Scan button', async () => {
  await launchFreshInstall();

  await goToPermissions();
  await pressControl('Finish');

  expect(screen.getByText('No items yet — scan your fridge')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan' })).toBeOnTheScreen();
});

it('saves the answers in the Profile', async () => {
  const app = await launchFreshInstall();

  await pressControl('Get started');
  await pressControl('More people');
  await pressControl('Continue');
  await pressControl('Twice weekly', 'radio');
  await pressControl('Continue');
  await pressControl('Vegan', 'checkbox');
  await pressControl('Gluten-free', 'checkbox');
  await pressControl('Continue');
  await pressControl('Batch', 'radio');
  await pressControl('Continue');
  await pressControl('Finish');

  expect(app.getContext().store.getState().profile).toMatchObject({
    householdSize: 3,
    shoppingFrequency: 'twice_weekly',
    diets: ['vegan', 'gluten_free'],
    cookingStyle: 'batch',
  });
});

it('clears the diets when None is picked', async () => {
  await launchFreshInstall();
  await pressControl('Get started');
  await pressContinue(2);
  await pressControl('Vegan', 'checkbox');

  await pressControl('None', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Vegan' })).not.toBeChecked();
});

it('keeps an answer when the user goes back', async () => {
  await launchFreshInstall();
  await pressControl('Get started');
  await pressControl('More people');
  await pressControl('Continue');

  await pressControl('Back');

  expect(screen.getByText('3 people')).toBeOnTheScreen();
});

it('explains the permissions before the system asks for them', async () => {
  const { services } = await launchFreshInstall();

  await goToPermissions();

  expect(screen.getByText(/One photo of a shelf/)).toBeOnTheScreen();
  expect(services.camera.permission.status).toBe('undetermined');
  expect(services.notifier.permission.status).toBe('undetermined');
});

it.each([
  ['Turn on the camera', 'The camera is ready.'],
  ['Turn on notifications', 'Notifications are on.'],
])('confirms the permission after "%s"', async (buttonName, confirmation) => {
  await launchFreshInstall();
  await goToPermissions();

  await pressControl(buttonName);

  expect(screen.getByText(confirmation)).toBeOnTheScreen();
});

it('links to system settings when a permission is refused', async () => {
  const { services } = await launchFreshInstall();
  services.camera.permission.answer = 'denied';
  await goToPermissions();
  await pressControl('Turn on the camera');

  await pressControl('Open settings for Camera');

  expect(services.systemSettings.openedPages).toEqual(['app']);
});

it('skips onboarding on the next launch', async () => {
  const app = await launchFreshInstall();
  await goToPermissions();
  await pressControl('Finish');
  app.close();

  await launchApp(app.services);

  expect(screen.getByRole('heading', { name: 'Your fridge' })).toBeOnTheScreen();
});

it('starts onboarding when a link opens a fresh installation', async () => {
  await launchFreshInstall('/recipes?itemId=unknown');

  expect(screen.getByText('Welcome to Crisper')).toBeOnTheScreen();
});

it('restores an export on a new phone without the setup questions', async () => {
  const { services } = await launchFreshInstall();
  services.fileTransfer.textToPick = await exportText(await createStockedContext(['Kale']));

  await pressControl('Restore from a file');
  await pressControl('Restore my data');

  expect(screen.getByText('Kale')).toBeOnTheScreen();
  expect(services.notifier.pending).toHaveLength(1);
});
