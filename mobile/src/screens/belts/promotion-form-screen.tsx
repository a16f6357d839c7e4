import { omit } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { BeltGraphic } from '@/components/belt/belt-graphic';
import { FormDateRow, FormStepper, FormTextField } from '@/components/form/form-fields';
import { Card, PaddedCard } from '@/components/layout/card';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet } from '@/components/sheet/sheet';
import { HintText } from '@/components/text/hint-text';
import { Text } from '@/components/text/text';
import { getRankNoun } from '@/domain/ranks/arts';
import { canAddStripe, proposePromotion } from '@/domain/ranks/promotions';
import { describeRank, resolveRank } from '@/domain/ranks/ranks';
import { buildDeletion, buildUpsert } from '@/domain/records/changes';
import { getArtHref, useArt } from '@/screens/martial-arts/use-art';
import { FormSheet } from '@/screens/shared/form-sheet';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectPromotions } from '@/store/martial-arts';
import { selectToday } from '@/store/selectors';
import { LIMITS } from '@/types/limits.generated';
import type { Belt } from '@/types/records';

import { promotionSchema } from './promotion-form';
import { RankFields } from './rank-fields';

const STEPPER_LABELS = { stripe: 'Stripes', degree: 'Degree', dan: 'Dan' };

interface PromotionFormProps {
  belt: Belt;
  mode: 'edit' | 'rank' | 'stripe';
  draftKey: string;
}

function PromotionForm({ belt, mode, draftKey }: PromotionFormProps): ReactElement {
  const today = useAppSelector(selectToday);
  const writer = useRecordWriter();
  const { form, submit } = useDraftForm(draftKey, {
    schema: promotionSchema,
    initialValues: omit(belt, ['id', 'art']),
    onSubmit: async (values) => {
      const isSaved = await writer.save([buildUpsert('belt', { ...belt, ...values })]);
      // The history holds the ticket, so it opens even when the form came from the profile.
      if (isSaved) router.dismissTo(getArtHref('/belts', belt.art));
      return isSaved;
    },
  });
  const [rankSystem, rankKey, customColor, stripeCount] = useWatch({
    control: form.control,
    name: ['rankSystem', 'rank', 'customColor', 'stripeCount'],
  });
  const rank = resolveRank({ rankSystem, rank: rankKey, customColor });
  const titles = {
    edit: 'Edit promotion',
    rank: `New ${getRankNoun(belt.art)}`,
    stripe: `New ${rank.stripeKind}`,
  };

  async function deletePromotion(): Promise<void> {
    closeSheet();
    await writer.saveWithUndo([buildDeletion('belt', belt.id)], 'Promotion deleted');
  }

  return (
    <FormSheet
      title={titles[mode]}
      form={form}
      submit={submit}
      deleteAction={
        mode === 'edit' ? { label: 'Delete promotion', onPress: deletePromotion } : undefined
      }
    >
      <PaddedCard>
        <BeltGraphic rank={rank} stripeCount={stripeCount} />
        <Text variant="label">{describeRank(rank, stripeCount) || 'Custom rank'}</Text>
      </PaddedCard>
      {mode === 'stripe' ? null : <RankFields art={belt.art} />}
      <Card>
        <FormDateRow name="awardedAt" label="Awarded" maxDate={today} />
        <FormStepper
          name="stripeCount"
          label={STEPPER_LABELS[rank.stripeKind]}
          {...LIMITS.Belt.stripeCount}
        />
      </Card>
      {mode === 'rank' ? (
        <HintText>{`Your time at this ${getRankNoun(belt.art)} counts from that date.`}</HintText>
      ) : null}
      <FormTextField
        name="instructor"
        label="Instructor"
        autoCapitalize="words"
        {...LIMITS.Belt.instructor}
      />
      <FormTextField
        name="academy"
        label="Academy"
        autoCapitalize="words"
        {...LIMITS.Belt.academy}
      />
      <FormTextField name="note" label="Note" multiline {...LIMITS.Belt.note} />
    </FormSheet>
  );
}

function NewPromotionForm({ isStripe }: { isStripe: boolean }): ReactElement {
  const art = useArt();
  const today = useAppSelector(selectToday);
  const current = useAppSelector((state) => selectPromotions(state, art)).at(-1);
  const [props] = useState<PromotionFormProps>(() => {
    const mode = isStripe && current && canAddStripe(current) ? 'stripe' : 'rank';
    const belt = proposePromotion(art, current, mode, today);
    // Keyed by the current promotion, so a draft never outlives the rank that it follows.
    return { belt, mode, draftKey: `belt:${mode}:${current?.id ?? art}` };
  });
  return <PromotionForm {...props} />;
}

export function PromotionFormScreen(): ReactElement {
  const { id, kind } = useLocalSearchParams<{ id?: string; kind?: string }>();
  const belt = useRecord('belt', id);
  if (!id) return <NewPromotionForm isStripe={kind === 'stripe'} />;
  if (!belt) return <MissingRecordSheet name="Promotion" />;
  return <PromotionForm belt={belt} mode="edit" draftKey={`belt:${id}`} />;
}
