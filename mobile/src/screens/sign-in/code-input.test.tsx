import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from './code-input';

test.each([
  ['a paste with a space', '', '123 456', '123456'],
  ['a paste after a wrong code', '000000', '000000123456', '123456'],
  ['a paste after a partial code', '12', '12123456', '123456'],
  ['a digit after a wrong code', '000000', '0000001', '1'],
  ['a backspace', '123456', '12345', '12345'],
])('%s', (_name, code, text, expected) => {
  const onChange = jest.fn();
  render(<CodeInput code={code} hasError={false} onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  expect(onChange).toHaveBeenCalledWith(expected);
});
