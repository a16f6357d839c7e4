import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const clearButton = (
    <IconButton
      icon={X}
      label="Clear search"
      color="muted"
      background="transparent"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      suffix={props.value ? clearButton : null}
      {...props}
    />
  );
}
