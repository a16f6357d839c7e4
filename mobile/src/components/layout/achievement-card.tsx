import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type DisplaySize, radii, spacing } from '@/theme';

import { Touchable } from '../controls/touchable';
import { DisplayText } from '../text/display-text';
import { Text } from '../text/text';

const NOTCH_SIZE = 20;

interface AchievementCardProps {
  heading: string;
  title: string;
  subtitle: string;
  value: string;
  valueLabel: string;
  onPress?: () => void;
}

function getValueSize(value: string): DisplaySize {
  if (value.length > 8) return 'heading';
  return value.length > 6 ? 'value' : 'large';
}

/** The paper ticket for a promotion, a medal or a record. */
export function AchievementCard({
  heading,
  title,
  subtitle,
  value,
  valueLabel,
  onPress,
}: AchievementCardProps): ReactElement {
  const ticket = (
    <LinearGradient colors={[colors.paperTop, colors.paperBottom]} style={styles.ticket}>
      <View style={styles.summary}>
        <Text variant="monoBold" color="paperHeading" style={styles.uppercase}>
          {heading}
        </Text>
        <Text variant="monoLarge" color="paperText" numberOfLines={3} style={styles.uppercase}>
          {title}
        </Text>
        <Text variant="mono" color="paperMuted" style={styles.uppercase}>
          {subtitle}
        </Text>
      </View>
      <View style={styles.figure}>
        <DisplayText
          size={getValueSize(value)}
          allowFontScaling={false}
          color="paperText"
          numberOfLines={1}
        >
          {value}
        </DisplayText>
        <Text
          variant="monoBold"
          color="paperText"
          align="right"
          numberOfLines={2}
          style={styles.uppercase}
        >
          {valueLabel}
        </Text>
      </View>
      <View style={[styles.notch, { left: -NOTCH_SIZE / 2 }]} />
      <View style={[styles.notch, { right: -NOTCH_SIZE / 2 }]} />
    </LinearGradient>
  );
  return onPress ? <Touchable onPress={onPress}>{ticket}</Touchable> : ticket;
}

const styles = StyleSheet.create({
  ticket: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.ticket,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  summary: { flex: 1 },
  figure: { maxWidth: '55%', alignItems: 'flex-end' },
  uppercase: { textTransform: 'uppercase' },
  notch: {
    position: 'absolute',
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.sheet,
  },
});
