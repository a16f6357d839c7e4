import { fireEvent, render, screen } from '@testing-library/react-native';

import { AccountManager } from '@/account/account-manager';
import { AppProviders } from '@/screens/shell/app-providers';

import { createMemoryServices } from '../../../dev/in-memory/services';
import { ActionMenu } from './action-menu';

jest.mock('react-native/Libraries/Modal/Modal', () => ({ __esModule: true, default: 'Modal' }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

test('an action runs only after iOS has dismissed the menu', () => {
  const onPress = jest.fn();
  render(
    <AppProviders accountManager={new AccountManager(createMemoryServices())}>
      <ActionMenu title="Session" actions={[{ label: 'Share', icon: () => null, onPress }]} />
    </AppProviders>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'More actions' }));
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  expect(onPress).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType('Modal'), 'dismiss');
  expect(onPress).toHaveBeenCalledTimes(1);
});
