import { hasProfile } from '../../src/store/profile';
import { tapButton } from '../support/controls';
import { openAppWithSave, readSave } from '../support/save';
import { expect } from '../support/test';
import {
  fillField,
  openSignedIn,
  openSignIn,
  signInFromWelcome,
  test,
  waitForSync,
} from './fixtures';
import { createLogin, registerPlayer } from './server';

test('registering uploads the progress on the device', async ({ page, server }) => {
  const login = createLogin();
  await openAppWithSave(page, undefined, server.appUrl);
  await openSignIn(page);
  await tapButton(page, 'Create an account');
  await fillField(page, 'Email', ` ${login.email.toUpperCase()}`);
  await fillField(page, 'Choose a password', login.password);
  await tapButton(page, 'Create account');
  await waitForSync(page);

  const { token } = await server.backend.logIn(login);
  const cloudSave = await server.backend.getSave(token);
  expect(cloudSave).toHaveProperty('data.tables.profile.current.displayName', 'Robin');
});

test('a wrong password is shown on the form', async ({ page, server }) => {
  const { login } = await registerPlayer(server.backend);
  await signInFromWelcome(page, server, { ...login, password: 'wrong' });
  await expect(page.getByText('Wrong email or password.')).toBeVisible();
});

test('an account without a cloud save leads back to Welcome', async ({ page, server }) => {
  const { login } = await registerPlayer(server.backend);
  await signInFromWelcome(page, server, login);
  await expect(page.getByText(/has no cloud save yet/)).toBeVisible();
  await tapButton(page, 'Start a new journey');
  await expect(page.getByRole('button', { name: `Signed in as ${login.email}` })).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ page, server }) => {
  const { email } = (await registerPlayer(server.backend)).login;
  await openAppWithSave(page, undefined, server.appUrl);
  await openSignIn(page);
  await fillField(page, 'Email', email);
  await tapButton(page, 'Forgot your password?');
  await tapButton(page, 'Send the code');
  await fillField(page, 'Choose a password', 'another password');
  await fillField(page, 'Code', server.readResetCode(email));
  await tapButton(page, 'Set password and sign in');
  await expect(page.getByRole('button', { name: `Sign out ${email}` })).toBeVisible();
});

test('signing out keeps the progress', async ({ page, server }) => {
  await openSignedIn(page, server);
  await tapButton(page, /^Sign out/);
  await expect(page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
  expect(hasProfile(await readSave(page))).toBe(true);
});

test('deleting the account removes it from the server', async ({ page, server }) => {
  const { login } = await openSignedIn(page, server);
  await tapButton(page, 'Delete account');
  await fillField(page, 'Password', login.password);
  await tapButton(page, 'Delete my account');
  await expect(page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
  await expect(server.backend.logIn(login)).rejects.toMatchObject({ status: 401 });
});
