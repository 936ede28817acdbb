import { screen } from '@testing-library/react-native';
import { createFoodItem } from '../../../../dev/fixtures/records';
import { createTestContext } from '../../../../dev/testing/create-test-context';
import { allowErrorLogs, launchApp, pressControl } from '../../../../dev/testing/render-app';

async function createPhoneWithMilk() {
  const { services } = await createTestContext({ foodItems: [createFoodItem({ name: 'Milk' })] });
  allowErrorLogs();
  return services;
}

it('explains a database that cannot open', async () => {
  const services = await createPhoneWithMilk();
  jest.spyOn(services, 'openDatabaseDriver').mockRejectedValue(new Error('database is locked'));

  await launchApp(services);

  expect(screen.getByText("Crisper can't open your records")).toBeOnTheScreen();
});

it('shows the data untouched when the database opens on a retry', async () => {
  const services = await createPhoneWithMilk();
  jest.spyOn(services, 'openDatabaseDriver').mockRejectedValueOnce(new Error('database is locked'));
  await launchApp(services);

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: /^Milk,/ })).toBeOnTheScreen();
});

it('asks for an update when a newer version wrote the database', async () => {
  const services = await createPhoneWithMilk();
  await services.databaseDriver.execute('PRAGMA user_version = 99');

  await launchApp(services);

  expect(screen.getByText(/please update the app/)).toBeOnTheScreen();
});

it('recovers from a failed query after Try again', async () => {
  const services = await createPhoneWithMilk();
  await launchApp(services);
  jest.spyOn(services.databaseDriver, 'query').mockRejectedValueOnce(new Error('disk I/O error'));
  await pressControl('History');

  await pressControl('Try again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
});
