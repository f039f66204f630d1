import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderComponent } from '../../test/fakes/renderComponent';
import { FormField } from './FormField';

const ERRORS = { password: { type: 'server', message: 'That password is too common.' } };

function PasswordForm({ errors = undefined }) {
  const { control } = useForm({ defaultValues: { password: '' }, errors });
  return (
    <FormField
      control={control}
      name="password"
      label="Password"
      hint="At least 10 characters."
      isPassword
    />
  );
}

test('a field error replaces the hint, also for screen readers', async () => {
  await renderComponent(<PasswordForm errors={ERRORS} />);

  expect(screen.getByText(ERRORS.password.message)).toBeOnTheScreen();
  expect(screen.queryByText('At least 10 characters.')).toBeNull();
  expect(screen.getByHintText(ERRORS.password.message)).toBe(screen.getByLabelText('Password'));
});

test('a password is masked until it is revealed', async () => {
  await renderComponent(<PasswordForm />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await userEvent.press(screen.getByRole('button', { name: 'Show characters' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a pasted NUL character does not reach the form value', async () => {
  await renderComponent(<PasswordForm />);

  fireEvent.changeText(screen.getByLabelText('Password'), 'a\u0000b');

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('ab');
});
