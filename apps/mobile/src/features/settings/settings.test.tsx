import { MAX_AVOIDED_INGREDIENT_COUNT } from '@crisper/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { createProfile } from '../../../../../dev/fixtures/records';
import { TEST_DATE } from '../../../../../dev/fixtures/time';
import { injectFailure } from '../../../../../dev/testing/inject-failure';
import {
  advanceTime,
  allowErrorLogs,
  enterText,
  flushUpdates,
  launchApp,
  pressControl,
  renderApp,
} from '../../../../../dev/testing/render-app';
import { createStockedContext, exportText } from '../../../../../dev/testing/user-data';
import { DESTRUCTIVE_DELAY_MS } from '../../components/ConfirmationDialog';
import { getWidgetContent } from '../../domain/widget/widget-content';

function renderSettings(profileOverrides = {}) {
  return renderApp({ profiles: [createProfile(profileOverrides)] }, '/settings');
}

async function renderStockedSettings(itemNames) {
  const { services } = await createStockedContext(itemNames);
  return launchApp(services, '/settings');
}

function getProfile(app) {
  return app.getContext().store.getState().profile;
}

function getItemNames(app) {
  return app
    .getContext()
    .store.getState()
    .activeItems.map((item) => item.name);
}

describe('the Profile answers', () => {
  it.each([
    ['Household, 2 people', 'More people', 'button', 'Household, 3 people'],
    ['Shopping, Weekly', 'Ad hoc', 'radio', 'Shopping, Ad hoc'],
    ['Cooking style, Quick', 'Batch', 'radio', 'Cooking style, Batch'],
    ['Diet, We eat everything', 'Vegan', 'checkbox', 'Diet, Vegan'],
  ])('changes "%s"', async (rowName, controlName, role, expectedRowName) => {
    await renderSettings();

    await pressControl(rowName);
    await pressControl(controlName, role);
    await pressControl('Save');

    expect(screen.getByRole('button', { name: expectedRowName })).toBeOnTheScreen();
  });

  it('keeps the answer when the sheet is closed without saving', async () => {
    const app = await renderSettings({ diets: ['vegan'] });
    await pressControl(/^Diet/);
    await pressControl('None', 'checkbox');

    await pressControl('Close');

    expect(getProfile(app).diets).toEqual(['vegan']);
  });
});

describe('ingredients to avoid', () => {
  it('saves groups, added names and text that is still in the field', async () => {
    const app = await renderSettings();
    await pressControl(/^Ingredients to avoid/);

    await pressControl('Nuts', 'checkbox');
    await enterText('Add an ingredient', 'coriander');
    await pressControl('Add');
    await enterText('Add an ingredient', 'olives');
    await pressControl('Save');

    expect(getProfile(app).avoidedIngredients).toEqual(['Nuts', 'Coriander', 'Olives']);
  });

  it('removes a group and a typed name', async () => {
    const app = await renderSettings({ avoidedIngredients: ['Eggs', 'Olives', 'Soy'] });
    await pressControl(/^Ingredients to avoid/);

    await pressControl('Egg', 'checkbox');
    await pressControl('Remove Olives');
    await pressControl('Save');

    expect(getProfile(app).avoidedIngredients).toEqual(['Soy']);
  });

  it('says when a name is too long', async () => {
    await renderSettings();
    await pressControl(/^Ingredients to avoid/);

    await enterText('Add an ingredient', `olives, ${'a'.repeat(61)}`);
    await pressControl('Add');

    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  });

  it('says when the list is full', async () => {
    const avoidedIngredients = Array.from(
      { length: MAX_AVOIDED_INGREDIENT_COUNT },
      (_, index) => `Spice ${index}`,
    );
    await renderSettings({ avoidedIngredients });
    await pressControl(/^Ingredients to avoid/);

    await enterText('Add an ingredient', 'olives');
    await pressControl('Save');

    expect(screen.getByText(/You can avoid up to 30 ingredients/)).toBeOnTheScreen();
  });
});

it.each([
  [/^Privacy/, '/privacy'],
  [/^Credits/, '/credits'],
  [/^History/, '/history'],
])('opens %s', async (rowName, expectedUrl) => {
  const app = await renderSettings();

  await pressControl(rowName);

  expect(app.getUrl()).toBe(expectedUrl);
});

it('shows the "Coming later" note without a control', async () => {
  await renderSettings();

  expect(screen.getByText('Coming later')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Coming later/ })).toBeNull();
});

describe('Delete all data', () => {
  async function deleteAllData(app) {
    await pressControl(/^Delete all data/);
    await advanceTime(app, DESTRUCTIVE_DELAY_MS);
    await pressControl('Delete everything');
  }

  it('acceptance check 12: Home is empty, alerts are cancelled and the widget is reset', async () => {
    const app = await renderStockedSettings(['Kale', 'Milk']);
    const { notifier, widgetUpdater } = app.services;
    expect(notifier.pending).toHaveLength(1);

    await deleteAllData(app);

    expect(app.getUrl()).toBe('/');
    expect(screen.getByText('No items yet — scan your fridge')).toBeOnTheScreen();
    expect(notifier.pending).toEqual([]);
    expect(getWidgetContent(widgetUpdater.snapshot, TEST_DATE).title).toBe('Scan your fridge');
  });

  it('offers the setup questions again', async () => {
    const app = await renderStockedSettings(['Kale']);

    await deleteAllData(app);

    expect(screen.getByText('Make Crisper yours again')).toBeOnTheScreen();
  });

  it('deletes nothing when the second tap of a double tap lands on the dialog', async () => {
    const app = await renderStockedSettings(['Kale']);

    await pressControl(/^Delete all data/);
    await pressControl('Delete everything');

    expect(getItemNames(app)).toEqual(['Kale']);
  });

  it('deletes nothing when the user declines', async () => {
    const app = await renderStockedSettings(['Kale']);

    await pressControl(/^Delete all data/);
    await pressControl('Keep my data');

    expect(getItemNames(app)).toEqual(['Kale']);
  });
});

it('shares one export after a double tap', async () => {
  const app = await renderStockedSettings(['Kale']);
  const shareFile = jest.spyOn(app.services.fileTransfer, 'shareFile');
  const row = screen.getByRole('button', { name: /^Export data/ });

  fireEvent.press(row);
  fireEvent.press(row);
  await flushUpdates();

  expect(shareFile).toHaveBeenCalledTimes(1);
});

describe('Restore', () => {
  async function renderWithExportToPick() {
    const exportedText = await exportText(await createStockedContext(['Kale', 'Milk']));
    const app = await renderStockedSettings(['Ham']);
    app.services.fileTransfer.textToPick = exportedText;
    return app;
  }

  it('describes the file before changing anything', async () => {
    const app = await renderWithExportToPick();

    await pressControl(/^Restore data/);

    expect(screen.getByText('2 items in stock · 1 scan')).toBeOnTheScreen();
    expect(getItemNames(app)).toEqual(['Ham']);
  });

  it('shows the restored items on Home', async () => {
    const app = await renderWithExportToPick();

    await pressControl(/^Restore data/);
    await pressControl('Replace my data');

    expect(app.getUrl()).toBe('/');
    expect(screen.getByText('Kale')).toBeOnTheScreen();
  });

  it('asks for notifications on a phone that has not been asked, and schedules the alerts', async () => {
    const app = await renderWithExportToPick();
    app.services.notifier.permission.status = 'undetermined';

    await pressControl(/^Restore data/);
    await pressControl('Replace my data');

    expect(app.services.notifier.pending).toHaveLength(1);
  });

  it('says why a file is refused', async () => {
    const app = await renderStockedSettings(['Ham']);
    app.services.fileTransfer.textToPick = '{"format":"crisper-export","version":99}';

    await pressControl(/^Restore data/);

    expect(screen.getByText('This file is from a newer Crisper')).toBeOnTheScreen();
  });

  it('says where a file is damaged', async () => {
    const app = await renderWithExportToPick();
    const { fileTransfer } = app.services;
    fileTransfer.textToPick = fileTransfer.textToPick.replace('"18:00"', '"6pm"');

    await pressControl(/^Restore data/);

    expect(screen.getByText('records.profiles[0].alertTime')).toBeOnTheScreen();
  });

  it('says when the phone is out of storage', async () => {
    allowErrorLogs();
    const app = await renderWithExportToPick();
    await pressControl(/^Restore data/);
    injectFailure(app.services, 0);

    await pressControl('Replace my data');

    expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
  });
});
