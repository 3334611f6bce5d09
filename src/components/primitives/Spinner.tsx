import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorName } from '@/constants/theme';

export function Spinner({
  color = 'accentText',
  label = 'Loading',
}: {
  color?: ColorName;
  label?: string;
}): ReactNode {
  const { theme } = useUnistyles();
  return <ActivityIndicator color={theme.colors[color]} aria-label={label} />;
}
