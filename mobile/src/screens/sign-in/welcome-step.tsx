import Activity from 'lucide-react-native/icons/activity';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { ProgressRing } from '@/components/hardware/progress-ring';
import { useIsCompact } from '@/components/hooks/use-is-compact';
import { CATEGORY_ICONS } from '@/components/icons/discipline-icons';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { DisplayText } from '@/components/text/display-text';
import { Text } from '@/components/text/text';
import { PrivacySheet } from '@/screens/settings/privacy-sheet';
import { StandaloneSheet } from '@/screens/shell/standalone-sheet';
import { spacing } from '@/theme';

// The ring of the app icon.
const LIT_FRACTION = 0.8;

export function WelcomeStep({ onContinue }: { onContinue: () => void }): ReactElement {
  const isCompact = useIsCompact();
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);
  return (
    <StandaloneSheet
      title="Roundbook"
      action={
        <IconButton icon={ShieldCheck} label="Privacy" onPress={() => setIsPrivacyOpen(true)} />
      }
      footer={<Button label="Continue with email" onPress={onContinue} />}
    >
      <View style={styles.hero}>
        <ProgressRing size={isCompact ? 150 : 220} fraction={LIT_FRACTION} color="accent">
          <DisplayText size="hero" aria-hidden>
            R
          </DisplayText>
        </ProgressRing>
        <Text variant="title" align="center">
          {'Every round, lift and\nrun in one log'}
        </Text>
      </View>
      <Card>
        <Row
          icon={CATEGORY_ICONS.combat}
          iconColor="accent"
          title="Made for fighters"
          subtitle="Belts, sparring notes, skills and camps"
        />
        <Row
          icon={Activity}
          iconColor="green"
          title="Know when to push"
          subtitle="Readiness from sleep, heart and load"
        />
        <Row
          icon={CloudOff}
          iconColor="blue"
          title="Works without signal"
          subtitle="Log now, and it syncs later"
        />
      </Card>
      {isPrivacyOpen ? <PrivacySheet onDismiss={() => setIsPrivacyOpen(false)} /> : null}
    </StandaloneSheet>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
});
