import { screen } from '@testing-library/react-native';
import { openAppAsGuest } from './open-app';

test('opens on Home without an account', async () => {
  await openAppAsGuest();
  expect(screen).toHavePathname('/');
});
