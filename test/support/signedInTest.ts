import { signIn } from '@/features/auth/data/session';
import { test as backendTest } from './backendTest';
import { thirdYearLogin } from './logins';
import { createTestPhone } from './runtime';

/** Adds a `runtime` fixture in which the third-year student is signed in, and its `phone`. */
export const test = backendTest.extend({
  phone: ({ backend }, provide) => provide(createTestPhone(backend)),
  runtime: async ({ phone }, provide) => {
    const runtime = await phone.launch();
    await signIn(runtime, thirdYearLogin, '');
    await provide(runtime);
  },
});
