import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { createSession } from '../../../../../dev/fixtures/cooking';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { DAY_MS } from '../../../../../dev/fixtures/time';
import { createFakeServices } from '../../../../../dev/fakes/fake-services';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import {
  enterText,
  flushUpdates,
  launchApp,
  pressControl,
  renderApp,
  spendTimeInBackground,
} from '../../../../../dev/testing/render-app';

const spinach = createFoodItem({ name: 'Spinach', daysLeft: 3 });
const SPINACH_SUBJECT = { kind: 'spoilage', itemId: spinach.id };

async function runAndFlush(callback) {
  await act(async () => callback());
  await flushUpdates();
}

function tapNotification({ services }, subject) {
  return runAndFlush(() => services.notifier.tap(subject));
}

/** Delivers a link to the running app, as the system does for a tap on the widget. */
function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return runAndFlush(() => listener({ url }));
}

/** Goes back until the app would close, and returns the path of each screen on the way. */
async function listBackStack(app) {
  const paths = [app.getUrl().split('?')[0]];
  if (!router.canGoBack()) return paths;
  await runAndFlush(router.back);
  return [...paths, ...(await listBackStack(app))];
}

it('acceptance check 4: an item with 3 days alerts tomorrow at 18:00, and a tap opens its recipes', async () => {
  const peppers = createFoodItem({ name: 'Peppers', daysLeft: 9 });
  const app = await renderApp({ foodItems: [peppers] }, `/item/${peppers.id}`);
  const { notifier } = app.services;

  await pressControl('Edit days');
  await enterText('Days left', '3');
  await pressControl('Save days');

  expect(notifier.pending).toMatchObject([{ fireAt: Date.parse('2027-01-11T18:00Z') }]);

  await spendTimeInBackground(app, 1.5 * DAY_MS);
  await tapNotification(app, notifier.delivered[0].payload.subject);

  expect(await screen.findByText('Featuring Peppers')).toBeOnTheScreen();
});

describe('a tap on an alert with the app killed', () => {
  async function launchFromTap() {
    const { services } = await createTestContext({ foodItems: [spinach] });
    services.notifier.tap(SPINACH_SUBJECT);
    return launchApp(services);
  }

  it('opens Recipes with the item', async () => {
    await launchFromTap();

    expect(screen.getByText('Featuring Spinach')).toBeOnTheScreen();
  });

  it('has Home behind Recipes', async () => {
    const app = await launchFromTap();

    expect(await listBackStack(app)).toEqual(['/recipes', '/']);
  });

  it('is not replayed by the next launch', async () => {
    const firstApp = await launchFromTap();
    firstApp.close();

    const app = await launchApp(firstApp.services);

    expect(app.getUrl()).toBe('/');
  });
});

describe.each([
  ['an alert', (app) => tapNotification(app, SPINACH_SUBJECT)],
  ['the widget', () => openLink(`crisper://recipes?itemId=${spinach.id}`)],
])('a tap on %s with the app open', (_title, tap) => {
  it.each(['/settings', '/history', '/recipes?itemId=other'])(
    'features the item from %s',
    async (initialUrl) => {
      const app = await renderApp({ foodItems: [spinach] }, initialUrl);

      await tap(app);

      expect(screen.getByText('Featuring Spinach')).toBeOnTheScreen();
    },
  );

  it('features the item again after the user has moved on', async () => {
    const app = await renderApp({ foodItems: [spinach] });
    await tap(app);
    await pressControl('Home', 'tab');

    await tap(app);

    expect(screen.getByText('Featuring Spinach')).toBeOnTheScreen();
  });

  it('leaves only Home behind Recipes', async () => {
    const app = await renderApp({ foodItems: [spinach] }, '/history');
    await runAndFlush(() => router.push(`/item/${spinach.id}`));

    await tap(app);

    expect(await listBackStack(app)).toEqual(['/recipes', '/']);
  });
});

describe('a tap on a timer', () => {
  it.each(['/', '/cooking'])('shows one Cooking Mode from %s', async (initialUrl) => {
    const app = await renderApp({ cookingSessions: [createSession()] }, initialUrl);

    await tapNotification(app, { kind: 'timer' });

    expect(await listBackStack(app)).toEqual(['/cooking', '/']);
  });

  it('adds no second Cooking Mode when another screen covers the first', async () => {
    const app = await renderApp({ cookingSessions: [createSession()] }, '/cooking');
    await runAndFlush(() => router.push('/history'));

    await tapNotification(app, { kind: 'timer' });

    expect(await listBackStack(app)).toEqual(['/cooking', '/history', '/']);
  });
});

describe('a link', () => {
  it('from the widget launches on Recipes with Home behind it', async () => {
    const app = await renderApp({ foodItems: [spinach] }, `/recipes?itemId=${spinach.id}`);

    expect(await listBackStack(app)).toEqual(['/recipes', '/']);
  });

  it('from the empty widget launches on Scan with Home behind it', async () => {
    const app = await renderApp({}, '/scan');

    expect(await listBackStack(app)).toEqual(['/scan', '/']);
  });

  it.each(['/nowhere/at/all', '/%E0%A4%A', '/item', '/onboarding'])(
    'to %s launches on Home',
    async (initialUrl) => {
      const app = await renderApp({}, initialUrl);

      expect(await listBackStack(app)).toEqual(['/']);
    },
  );

  it.each(['/recipes?itemId=%E0%A4%A', '/recipes?itemId=', '/recipes?itemId=a&itemId=b'])(
    'to %s launches on Recipes',
    async (initialUrl) => {
      await renderApp({}, initialUrl);

      expect(screen.getByRole('tab', { name: 'Recipes' })).toBeSelected();
    },
  );

  it('that is unknown leaves the open screens as they are', async () => {
    const app = await renderApp({}, '/history');

    await openLink('crisper://nowhere');

    expect(await listBackStack(app)).toEqual(['/history', '/']);
  });

  it.each(['/scan', '/nowhere'])(
    'to %s launches on onboarding before setup',
    async (initialUrl) => {
      await launchApp(await createFakeServices(), initialUrl);

      expect(screen.getByText('Welcome to Crisper')).toBeOnTheScreen();
    },
  );

  it.each(['crisper://scan', 'crisper://nowhere'])('to %s keeps the setup step', async (url) => {
    await launchApp(await createFakeServices());
    await pressControl('Get started');

    await openLink(url);

    expect(screen.getByRole('button', { name: 'More people' })).toBeOnTheScreen();
  });
});
