import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { runInNewContext } from 'node:vm';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { TEST_TIME, TEST_TIME_ZONE } from '../../../../../dev/fixtures/time';
import { createMoment } from '../../domain/dates';
import { darkColors, lightColors } from '../../theme/colors';
import { createWidgetUpdater } from './device-widget.ts';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

const spinach = createFoodItem({ name: 'Spinach', daysLeft: 2 });

async function updateWidget(snapshot) {
  await createWidgetUpdater().updateWidget(snapshot, createMoment(TEST_TIME, TEST_TIME_ZONE));
  return createWidget.mock.results.at(-1).value.updateTimeline.mock.lastCall[0];
}

/** Evaluates the layout's source text as the extension does: with none of the app's modules. */
function renderLayout(props, environment = { colorScheme: 'light' }) {
  const [, layoutSource] = createWidget.mock.lastCall;
  const createElement = (type, elementProps) => ({ type, ...elementProps });
  const viewNames = ['HStack', 'Image', 'Spacer', 'Text', 'VStack'];
  const globals = {
    ...modifiers,
    ...Object.fromEntries(viewNames.map((name) => [name, name])),
    _jsx: createElement,
    _jsxs: createElement,
  };
  return runInNewContext(`(${layoutSource})`, globals)(props, environment);
}

function listTexts(element) {
  if (element.type === 'Text') return [element.children];
  return [element.children ?? []].flat().flatMap(listTexts);
}

it('shows the item and its days left', async () => {
  const [entry] = await updateWidget([spinach]);

  const texts = listTexts(renderLayout(entry.props));

  expect(texts).toEqual(['Use soon', 'Spinach', '2 days left', 'Find a recipe']);
});

it('shows 1 day from the next midnight', async () => {
  const [, nextEntry] = await updateWidget([spinach]);

  const texts = listTexts(renderLayout(nextEntry.props));

  expect(nextEntry.date).toEqual(new Date('2027-01-11T00:00Z'));
  expect(texts).toContain('1 day left');
});

it('has a single entry that offers a scan when there are no items', async () => {
  const entries = await updateWidget([]);

  const titles = entries.map((entry) => listTexts(renderLayout(entry.props))[1]);

  expect(titles).toEqual(['Scan your fridge']);
});

it.each([
  ['link', modifiers.widgetURL(`crisper://recipes?itemId=${spinach.id}`)],
  [
    'accessibility label',
    modifiers.accessibilityLabel('Spinach, 2 days left. Use soon. Opens recipes in Crisper.'),
  ],
])('has a %s', async (_title, expectedModifier) => {
  const [entry] = await updateWidget([spinach]);

  expect(renderLayout(entry.props).modifiers).toContainEqual(expectedModifier);
});

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('has the urgency colour of the %s theme', async (colorScheme, colors) => {
  const [entry] = await updateWidget([spinach]);

  const layout = renderLayout(entry.props, { colorScheme });

  expect(layout.modifiers).toContainEqual(
    modifiers.containerBackground(colors.tones.use_soon.container, 'widget'),
  );
});

it("renders the system's placeholder, which has no props", async () => {
  await updateWidget([]);

  expect(listTexts(renderLayout({}))).toEqual([]);
});

it('passes no null or undefined, which UserDefaults cannot store', async () => {
  const [{ props }] = await updateWidget([createFoodItem({ freshnessScore: null })]);

  const storedProps = JSON.parse(JSON.stringify(props, (_key, value) => value ?? undefined));

  expect(props).toStrictEqual(storedProps);
});
