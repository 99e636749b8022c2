import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import type { GradientName } from '@/constants/theme';
import { useColors } from '@/context/ThemeContext';

export function Gradient({ name, ...viewProps }: ViewProps & { name: GradientName }): ReactNode {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors[`${name}GradientStart`], colors[`${name}GradientEnd`]]} {...viewProps} />
  );
}
