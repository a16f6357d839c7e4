import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Watch from 'lucide-react-native/icons/watch';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { Notice } from '@/components/feedback/notice';
import { useShowToast } from '@/components/feedback/toast-context';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { PageTitle } from '@/components/text/page-title';
import { StandaloneSheet } from '@/screens/shell/standalone-sheet';
import { healthAccess } from '@/store/health-access';
import { requestHealthAccess } from '@/store/health-sync';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/state';

interface HealthStepProps {
  title: string;
  onContinue?: () => void;
  onBack?: () => void;
}

export function HealthStep({ title, onContinue, onBack }: HealthStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isBusy, setIsBusy] = useState(false);

  async function applyChoice(choice: AppThunk): Promise<void> {
    setIsBusy(true);
    try {
      await dispatch(choice);
      onContinue?.();
    } catch {
      showToast({
        message: "Couldn't connect. Skip for now, and try again in Settings.",
        isError: true,
      });
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <StandaloneSheet
      title={title}
      onDismiss={onBack}
      footer={
        <ButtonRow>
          <Button
            label="Skip"
            variant="secondary"
            onPress={() => applyChoice(healthAccess.save('skipped'))}
          />
          <Button
            label="Connect"
            isBusy={isBusy}
            onPress={() => applyChoice(requestHealthAccess())}
          />
        </ButtonRow>
      }
    >
      <PageTitle
        title="Connect your health data"
        subtitle="Without it, readiness uses your training load and any readings you enter."
      />
      <Card>
        <Row icon={Moon} iconColor="blue" title="Sleep" subtitle="30% of readiness" />
        <Row
          icon={Activity}
          iconColor="green"
          title="Heart rate variability"
          subtitle="30% of readiness"
        />
        <Row
          icon={Heart}
          iconColor="accent"
          title="Resting heart rate"
          subtitle="20% of readiness"
        />
        <Row icon={Watch} iconColor="gold" title="Workouts" subtitle="With routes and zones" />
      </Card>
      <Notice
        tone="info"
        icon={ShieldCheck}
        title="It stays yours"
        message="Health data is never sold or shared with advertisers."
      />
    </StandaloneSheet>
  );
}
