import { modelName } from 'expo-device';

export const thisDevice: { name?: string; isBrowser: boolean; isInChatApp: boolean } = {
  name: modelName?.slice(0, 60),
  isBrowser: false,
  isInChatApp: false,
};
