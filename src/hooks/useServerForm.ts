import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path } from 'react-hook-form';
import type { ZodType } from 'zod';

import { ApiError, describeError } from './useApi';

interface Options<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<unknown>;
  /** The field that shows an `invalid_credentials` error that names no field. */
  credentialField?: Path<Values>;
}

/**
 * A validated form that submits to the server. A refusal that names one of its fields is shown at
 * that field; any other failure becomes `formError`. The typed values are always kept.
 */
export function useServerForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  credentialField,
}: Options<Values>) {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  function findFailedField(error: unknown): Path<Values> | undefined {
    if (!(error instanceof ApiError)) return undefined;
    const field = error.fields[0]?.field;
    if (field !== undefined && field in defaultValues) return field as Path<Values>;
    return error.code === 'invalid_credentials' ? credentialField : undefined;
  }

  const submitValidValues = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError(findFailedField(error) ?? 'root', { message: describeError(error) });
    }
  });

  return {
    ...form,
    isSubmitting,
    formError: errors.root?.message,
    submit: () => {
      if (!isSubmitting) void submitValidValues();
    },
  };
}
