import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getQueryClient } from '@/shared/api/queryClient';
import { currentLinkStore } from '@/shared/navigation/currentLink';
import { destinations } from '@/shared/navigation/destinations';
import { renderSignedInApp } from './support/renderApp';

configure({ asyncUtilTimeout: 60_000 });

let app;
afterAll(() => app?.close());

/** A phone crashes on a string outside <Text>; the browser preview renders it without complaint. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listStringsOutsideText);
  return !node || node.type === 'Text' ? [] : listStringsOutsideText(node.children ?? []);
}

async function openLink(id, path) {
  const [, handleUrl] = Linking.addEventListener.mock.calls.at(-1);
  await act(async () => handleUrl({ url: `nextbell://${path}` }));
  await waitFor(() => expect(currentLinkStore.getState().link?.id).toBe(id));
  // One round each for the lazy screen, its deferred content and its query.
  for (let round = 0; round < 3; round++) {
    await act(() => new Promise(resolve => setTimeout(resolve, 20)));
    await waitFor(() => expect(getQueryClient(app.runtime).isFetching()).toBe(0));
  }
}

/** Screens left on the stack would make every later check slower. */
async function closeScreen() {
  const backButton = screen.queryAllByLabelText('Back').at(-1);
  if (backButton) await act(async () => fireEvent.press(backButton));
}

test('every destination renders on the native renderer after a sign-in', async () => {
  app = await renderSignedInApp();
  await screen.findByText('25 min');

  for (const [id, { path }] of Object.entries(destinations)) {
    await openLink(id, path);

    const failures = [
      ...listStringsOutsideText(screen.toJSON()),
      ...screen.queryAllByText('Something went wrong').map(() => 'error boundary'),
    ];
    expect({ path, failures }).toEqual({ path, failures: [] });
    await closeScreen();
  }
});
