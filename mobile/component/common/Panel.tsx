import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '@/theme/tokens';

/** The charcoal ground of departure boards and the from/to panel. */
export function Panel({ children, className = '', ...rest }: ViewProps): ReactElement {
  return (
    <View className={`overflow-hidden rounded-panel bg-panel ${className}`} {...rest}>
      <LinearGradient
        colors={[colors.panel, colors.ink]}
        start={[0, 0.5]}
        end={[1, 0.5]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
