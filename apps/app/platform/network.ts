import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls Google. Our own requests already show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
