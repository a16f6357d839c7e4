import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { IconButton } from '@/components/controls/icon-button';
import { ActionMenu, type MenuAction } from '@/components/sheet/action-menu';
import { Sheet } from '@/components/sheet/sheet';
import type { SheetScrollRef } from '@/components/sheet/sheet-body';

import type { SessionFormValues } from './session-form';
import type { SessionLogger } from './use-session-logger';

interface LoggerSheetProps<Input extends SessionFormValues, Output> {
  title: string;
  logger: SessionLogger<Input, Output>;
  children: ReactNode;
  /** Shown in a menu, with "Discard draft". */
  actions?: MenuAction[];
  /** Beside Save. */
  secondaryButton?: ReactNode;
  /** Pinned above the buttons. */
  footerContent?: ReactNode;
  scrollRef?: SheetScrollRef;
}

export function LoggerSheet<Input extends SessionFormValues, Output>({
  title,
  logger: { form, submit, discardDraft },
  children,
  actions,
  secondaryButton,
  footerContent,
  scrollRef,
}: LoggerSheetProps<Input, Output>): ReactElement {
  const discardAction = discardDraft && {
    label: 'Discard draft',
    icon: Trash,
    onPress: discardDraft,
    isDestructive: true,
  };
  const headerAction = actions ? (
    <ActionMenu title={title} actions={discardAction ? [...actions, discardAction] : actions} />
  ) : (
    discardAction && <IconButton {...discardAction} />
  );
  return (
    <FormProvider {...form}>
      <Sheet
        title={title}
        dismissIcon="close"
        action={headerAction}
        scrollRef={scrollRef}
        footer={
          <>
            {footerContent}
            <ButtonRow>
              {secondaryButton}
              <Button label="Save" onPress={submit} />
            </ButtonRow>
          </>
        }
      >
        {children}
      </Sheet>
    </FormProvider>
  );
}
