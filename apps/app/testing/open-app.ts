import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

configure({ asyncUtilTimeout: 20_000 });

// Expo Router's helpers install Reanimated's mock, which lacks this hook.
require('react-native-reanimated').useReducedMotion = () => false;

export async function press(name: string | RegExp, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Starts the whole app from its real routes, as a student without an account. */
export async function openAppAsGuest() {
  renderRouter('./app');
  await press('Continue without an account');
  await screen.findByRole('link', { name: 'Library' });
}
