import keyCommands from '@nextbell/key-commands';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { currentLinkStore } from '@/shared/navigation/currentLink';
import { renderSignedInApp } from './support/renderApp';

const TABLET_DIMENSIONS = { width: 1180, height: 820, scale: 2, fontScale: 1 };

configure({ asyncUtilTimeout: 60_000 });

let app;
afterAll(() => app?.close());

test('a key command opens the timetable, which stays beside a course on the native stack', async () => {
  Dimensions.set({ window: TABLET_DIMENSIONS, screen: TABLET_DIMENSIONS });
  app = await renderSignedInApp();
  await screen.findByText('25 min');
  await waitFor(() => expect(keyCommands.onCommand).toHaveBeenCalled());

  const [emitCommand] = keyCommands.onCommand.mock.lastCall;
  await act(async () => emitCommand('2'));
  const [classBlock] = await screen.findAllByLabelText(/^Digital Logic/);
  fireEvent.press(classBlock);

  await screen.findByLabelText('Back');
  expect(currentLinkStore.getState().link.id).toBe('course');
  expect(screen.getByRole('heading', { name: 'Timetable' })).toBeVisible();
});
