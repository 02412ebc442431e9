import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';
import { Failure } from '@/ui/failure';
import { useColors } from '@/ui/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <View style={{ flex: 1, backgroundColor: useColors().ground }}>
      <Failure error={error} onRetry={() => void retry()} />
    </View>
  );
}
