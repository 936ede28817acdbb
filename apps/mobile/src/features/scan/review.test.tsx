import { screen } from '@testing-library/react-native';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { createAnalysedScan, createReviewItem } from '../../../../../dev/fixtures/scans';
import { DAY_MS, TEST_TIME } from '../../../../../dev/fixtures/time';
import { injectFailure } from '../../../../../dev/testing/inject-failure';
import {
  allowErrorLogs,
  enterText,
  pressControl,
  renderApp,
} from '../../../../../dev/testing/render-app';

const boundingBox = { x: 0.1, y: 0.2, width: 0.3, height: 0.3 };

function openReview(reviewItems, foodItems = []) {
  const scan = createAnalysedScan(reviewItems, { photoPaths: ['photo.jpg'] });
  return renderApp({ scans: [scan], foodItems }, `/review/${scan.id}`);
}

describe('Scan Review', () => {
  it('shows the disclaimer', async () => {
    await openReview([createReviewItem()]);

    expect(screen.getByText(/These are AI estimates/)).toBeOnTheScreen();
  });

  it('selects the row of a tapped mark', async () => {
    await openReview([createReviewItem({ boundingBox })]);

    await pressControl('Spinach on the photo');

    expect(screen.getByRole('button', { name: /^Spinach, / })).toBeSelected();
  });

  it('selects the mark of a tapped row', async () => {
    await openReview([createReviewItem({ boundingBox })]);

    await pressControl(/^Spinach, /);
    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'Spinach on the photo' })).toBeSelected();
  });

  it('applies the cap for meat after a rename', async () => {
    await openReview([createReviewItem({ name: 'Mushrooms', daysLeft: 9 })]);

    await pressControl(/^Mushrooms, /);
    await enterText('Name', 'Chicken');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Chicken, 2 days left/ })).toBeOnTheScreen();
  });

  it('edits the days', async () => {
    await openReview([createReviewItem()]);

    await pressControl(/^Spinach, /);
    await enterText('Days left', '365');
    await pressControl('Save');

    expect(screen.getByText('365 days')).toBeOnTheScreen();
  });

  it('adds a missed item without days', async () => {
    await openReview([createReviewItem()]);

    await pressControl('Add a missed item');
    await enterText('Name', 'Chicken');
    await pressControl('Add item');

    expect(screen.getByRole('button', { name: 'Chicken, 2 days left' })).toBeOnTheScreen();
  });

  it('explains an invalid name and invalid days', async () => {
    await openReview([createReviewItem()]);

    await pressControl('Add an item');
    await enterText('Days left (optional)', '366');
    await pressControl('Add item');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 0 to 365.')).toBeOnTheScreen();
  });

  it('undoes the removal of a row', async () => {
    await openReview([createReviewItem()]);
    await pressControl(/^Spinach, /);
    await pressControl('Remove');
    expect(screen.getByText('No items')).toBeOnTheScreen();

    await pressControl('Undo');

    expect(screen.getByText('1 item found')).toBeOnTheScreen();
  });

  it('asks about an item that is past its estimate', async () => {
    const oldItem = createFoodItem({ daysLeft: -1, firstSeenAt: TEST_TIME - 7 * DAY_MS });

    await openReview([createReviewItem()], [oldItem]);

    expect(screen.getByText('Still the one from 3 Jan?')).toBeOnTheScreen();
  });

  it('replaces the old item with a new one', async () => {
    await openReview([createReviewItem()], [createFoodItem()]);

    await pressControl('New one: Spinach', 'radio');
    await pressControl('Used: Spinach', 'radio');
    await pressControl('Confirm 1 item');

    expect(screen.getByText('Scan saved: 1 added, 1 used')).toBeOnTheScreen();
  });

  it('takes the earlier estimate over an edited date on request', async () => {
    const editedItem = createFoodItem({ daysLeft: 9, userEdited: true });
    await openReview([createReviewItem({ daysLeft: 2 })], [editedItem]);

    await pressControl('Change to 2 days: Spinach');

    expect(screen.getByRole('button', { name: /^Spinach, 2 days left/ })).toBeOnTheScreen();
  });

  it('stays open with a clear message when the disk is full', async () => {
    allowErrorLogs();
    const app = await openReview([createReviewItem()]);
    injectFailure(app.services, 1);

    await pressControl('Confirm 1 item');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm 1 item' })).toBeEnabled();
  });

  it('leads Home from a link to an unknown scan', async () => {
    await renderApp({}, '/review/unknown');

    await pressControl('Go to your fridge');

    expect(screen.getByText('Your fridge')).toBeOnTheScreen();
  });
});
