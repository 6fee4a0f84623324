import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Reserved } from '@/shared/design-system/Reserved';
import { ScreenOpeningProvider } from '@/shared/runtime/ScreenOpening';

function createRoute(key) {
  return (
    <ScreenOpeningProvider>
      <Reserved key={key} height={44}>
        <Text>Control</Text>
      </Reserved>
    </ScreenOpeningProvider>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await act(() => jest.runAllTimersAsync());
  jest.useRealTimers();
});

test('a reserved control keeps its height in the first frame', async () => {
  await render(createRoute('first'));

  expect(screen.toJSON()).toMatchObject({ type: 'View', props: { style: { height: 44 } } });
});

test('a control that remounts on an open screen does not blink', async () => {
  await render(createRoute('first'));
  await screen.findByText('Control');

  await screen.rerender(createRoute('second'));

  expect(screen.getByText('Control')).toBeOnTheScreen();
});
