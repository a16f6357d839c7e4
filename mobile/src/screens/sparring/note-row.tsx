import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/text/text';
import { formatRelativeDay } from '@/domain/dates/format';
import { getSessionArt } from '@/domain/ranks/arts';
import {
  describeNoteDetails,
  formatNoteScore,
  getPartnerName,
  type NoteEntry,
} from '@/domain/sparring/notes';
import { useTechniqueIndex } from '@/screens/skills/use-technique-index';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { sizes, spacing } from '@/theme';

import { PartnerAvatar } from './partner-avatar';

interface NoteRowProps {
  entry: NoteEntry;
  /** What the surrounding screen does not already say. */
  heading: 'partner' | 'date' | 'both';
  /** By default, all of the text is shown. */
  textLineCount?: number;
  onPress?: () => void;
}

export function NoteRow({ entry, heading, textLineCount, onPress }: NoteRowProps): ReactElement {
  const { note, session, partner } = entry;
  const today = useAppSelector(selectToday);
  const details = describeNoteDetails(note, useTechniqueIndex(getSessionArt(session)));
  const score = formatNoteScore(note);
  const hasPartner = heading !== 'date';
  const content = (
    <>
      {hasPartner ? <PartnerAvatar name={note.partnerName} partner={partner} /> : null}
      <View style={styles.body}>
        <View style={styles.heading}>
          {hasPartner ? (
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {getPartnerName(entry)}
            </Text>
          ) : null}
          <Text variant="caption" color="muted" style={styles.date}>
            {heading === 'partner' ? '' : formatRelativeDay(session.localDate, today)}
          </Text>
          {score ? (
            <Text variant="label" style={styles.score}>
              {score}
            </Text>
          ) : null}
        </View>
        {note.text ? <Text numberOfLines={textLineCount}>{note.text}</Text> : null}
        {details || !note.text ? (
          <Text variant="caption" color="muted" numberOfLines={textLineCount}>
            {details || '1 round'}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    gap: spacing.md,
  },
  body: { flex: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flexShrink: 1 },
  date: { flexGrow: 1, flexShrink: 0 },
  score: { flexShrink: 0 },
});
