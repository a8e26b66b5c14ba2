import { screen } from '@testing-library/react-native';
import { fill, launchApp, server, tap } from './app';

test('check 1: a fresh install shows Sign-in, with no way to register', async () => {
  await launchApp();
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText(/register|sign up|create/i)).toBeNull();
});

test('check 2: a valid invitation and a 12-character password lead to the empty list', async () => {
  await launchApp();
  await tap('I have an invitation code');
  await fill('Invitation code', server.invite('paul@example.fr'));
  await tap('Continue');
  expect(await screen.findByText('Étude Exemple')).toBeOnTheScreen();
  await fill('New password', 'twelve chars');
  await fill('Repeat password', 'twelve chars');
  await tap('Join');
  expect(await screen.findByText('No inventories yet – create your first one.')).toBeOnTheScreen();
});
