import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecyclingList } from './RecyclingList';

function createList(names) {
  return <RecyclingList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

it('ignores a layout event from a row that has been removed', async () => {
  jest.useFakeTimers();
  render(createList(['Milk', 'Eggs']));
  await act(() => jest.runOnlyPendingTimersAsync());
  const reportLayout = findLayoutHandler(screen.getByText('Eggs'));

  screen.rerender(createList(['Milk']));

  expect(() => reportLayout({ nativeEvent: { layout: { width: 390, height: 72 } } })).not.toThrow();
});
