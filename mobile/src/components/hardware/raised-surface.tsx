import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, shadows } from '@/theme';

import { HardwareButton } from './hardware-button';

const DEPTH = 3;

interface RaisedSurfaceProps {
  label: string;
  /** Without it the surface is fixed. */
  onPress?: () => void;
  shape: Pick<ViewStyle, 'width' | 'height' | 'borderRadius'>;
  children: ReactNode;
}

/** The light plastic face of a button or an indicator. */
export function RaisedSurface({
  label,
  onPress,
  shape,
  children,
}: RaisedSurfaceProps): ReactElement {
  const edgeStyle = [styles.edge, { borderRadius: shape.borderRadius }];
  const face = (
    <LinearGradient colors={[colors.buttonTop, colors.buttonBottom]} style={[styles.face, shape]}>
      {children}
    </LinearGradient>
  );
  if (onPress) {
    return (
      <HardwareButton label={label} onPress={onPress} depth={DEPTH} edgeStyle={edgeStyle}>
        {face}
      </HardwareButton>
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={[edgeStyle, { paddingBottom: DEPTH }]}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { backgroundColor: colors.buttonEdge, boxShadow: shadows.raised },
  face: { alignItems: 'center', justifyContent: 'center', boxShadow: shadows.highlight },
});
