import { useState } from 'react';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { CodeInput } from './CodeInput';

interface Props {
  code: string;
  error?: string;
  autoFocus?: boolean;
  onChange: (code: string) => void;
  onComplete?: () => void;
  /** The form's error and submit button, shown between the field and the link to the other kind. */
  children: ReactNode;
}

/** An authenticator code or, on request, a recovery code. */
export function SecondFactorField({ children, ...inputProps }: Props) {
  const { code, error, onChange, onComplete } = inputProps;
  const [isRecoveryCode, setIsRecoveryCode] = useState(false);
  return (
    <>
      {isRecoveryCode ? (
        <TextField
          label="Recovery code"
          hint="One of the codes you saved. Each works once."
          value={code}
          error={error}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onChangeText={onChange}
          onSubmitEditing={onComplete}
        />
      ) : (
        <CodeInput {...inputProps} />
      )}
      {children}
      <Button
        label={isRecoveryCode ? 'Use my authenticator app' : 'Use a recovery code instead'}
        variant="plain"
        onPress={() => {
          onChange('');
          setIsRecoveryCode(!isRecoveryCode);
        }}
      />
    </>
  );
}
