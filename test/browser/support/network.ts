import { WEB_URL } from '../../../dev/environment';

/** The app's own code stays available, as it does on a phone, where it is in the bundle. */
export async function disconnectNetwork(context) {
  await context.route(new URL('assets/**', WEB_URL).href, route =>
    route.fulfill({ path: `dev/dist${new URL(route.request().url()).pathname}` }),
  );
  // This request queues behind the code that is already loading, which going offline would abort.
  await Promise.all(
    context.pages().map(page => page.evaluate(async () => void (await fetch('/')))),
  );
  await context.setOffline(true);
}
