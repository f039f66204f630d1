import { useWatch } from 'react-hook-form';
import type { Path, PathValue, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { currentPasswordSchema } from '../../domain/accountFields';
import { CODE_LENGTH } from './CodeInput';

export const codeSchema = z.string().trim().min(CODE_LENGTH, 'Enter the whole code.');

export const bothFactorsSchema = z.object({ password: currentPasswordSchema, code: codeSchema });

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange(code: string): void;
}

/** Binds a code input to the form's `code` field. Typing clears its error without revalidating. */
export function useCodeField<Values extends { code: string }>(
  form: UseFormReturn<Values>,
): CodeFieldProps {
  const name = 'code' as Path<Values>;
  return {
    code: useWatch({ control: form.control, name }),
    error: form.getFieldState(name, form.formState).error?.message,
    onChange(code) {
      form.setValue(name, code as PathValue<Values, typeof name>);
      form.clearErrors(name);
    },
  };
}
