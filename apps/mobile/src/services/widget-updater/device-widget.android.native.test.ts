import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { DAY_MS, TEST_TIME } from '../../../../../dev/fixtures/time';
import { darkColors, lightColors } from '../../theme/colors';
import { createSystemClock } from '../clock';
import { addCalendarDays } from '../../domain/dates';
import { createWidgetUpdater, registerWidget } from './device-widget.android';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The library's JavaScript runs as on Android, down to the calls to its native module.
jest.mock('react-native-android-widget', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
  return jest.requireActual('react-native-android-widget');
});

const WIDGET_INFO = { widgetName: 'UrgentItem', widgetId: 7, width: 160, height: 180 };
const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;

function createSpinach() {
  const { today } = createSystemClock().getMoment();
  return createFoodItem({ id: 'spinach', estimatedExpiry: addCalendarDays(today, 2) });
}

async function updateWidget(snapshot, widgetInfo = WIDGET_INFO) {
  getWidgetInfo.mockResolvedValue([widgetInfo]);
  await createWidgetUpdater().updateWidget(snapshot, createSystemClock().getMoment());
  return drawWidgetById.mock.lastCall[0];
}

async function runHeadlessUpdate() {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  registerWidget();
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ ...WIDGET_INFO, widgetAction: 'WIDGET_UPDATE' });
  return drawWidgetById.mock.lastCall[0];
}

function listTexts({ props, children }) {
  return props.text ? [props.text] : children.flatMap(listTexts);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_TIME });
  drawWidgetById.mockClear();
  await AsyncStorage.clear();
});

it('draws the item and its days left', async () => {
  const { light } = await updateWidget([createSpinach()]);

  expect(listTexts(light)).toEqual(['Use soon', 'Spinach', '2 days left', 'Find a recipe']);
});

it('leaves out the button in a low cell', async () => {
  const { light } = await updateWidget([createSpinach()], { ...WIDGET_INFO, height: 110 });

  expect(listTexts(light)).toEqual(['Use soon', 'Spinach', '2 days left']);
});

it('adds Pip in a tall cell', async () => {
  const { light } = await updateWidget([], { ...WIDGET_INFO, height: 220 });

  const itemBlock = light.children.at(-1);

  expect(itemBlock.children[0].type).toBe('SvgWidget');
});

it('draws the urgency colour of both themes', async () => {
  const { light, dark } = await updateWidget([createSpinach()]);

  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(
    [lightColors, darkColors].map((colors) => colors.tones.use_soon.container),
  );
});

it('is a labelled link to Recipes with the item', async () => {
  const { light } = await updateWidget([createSpinach()]);

  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'crisper://recipes?itemId=spinach' },
    accessibilityLabel: 'Spinach, 2 days left. Use soon. Opens recipes in Crisper.',
  });
});

it('shows 1 day after a night with the app closed', async () => {
  await updateWidget([createSpinach()]);
  jest.setSystemTime(TEST_TIME + DAY_MS);

  const { light } = await runHeadlessUpdate();

  expect(listTexts(light)).toContain('1 day left');
});

it('offers a scan before the app has ever run', async () => {
  const { light } = await runHeadlessUpdate();

  expect(listTexts(light)).toContain('Scan your fridge');
});

it('stores no name once the items are gone', async () => {
  await updateWidget([createSpinach()]);

  await updateWidget([]);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(entries).toEqual([['widget-snapshot', '[]']]);
});
