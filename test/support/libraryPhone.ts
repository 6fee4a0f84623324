import { signIn } from '@/features/auth/data/session';
import { thirdYearLogin } from './logins';
import { createTestPhone } from './runtime';

/** A signed-in phone whose keychain holds `libraryPassword`. */
export async function createLibraryPhone(
  backend,
  { login = thirdYearLogin, libraryPassword = login.libraryPassword } = {},
) {
  const phone = createTestPhone(backend);
  const runtime = await phone.launch();
  await signIn(runtime, login, libraryPassword);
  const readKeychain = () => JSON.parse(phone.device.secureStore.values.get('credentials'));
  return { phone, runtime, readKeychain };
}
