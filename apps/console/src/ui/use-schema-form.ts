import { schemaResolver, useForm, type UseFormReturnType } from '@mantine/form';
import { z } from 'zod';

/** A form whose fields are validated by the same schemas as on the server. */
export function useSchemaForm<Values extends Record<string, unknown>>(
  fieldSchemas: Partial<Record<keyof NoInfer<Values>, z.ZodType>>,
  initialValues: Values,
): UseFormReturnType<Values> {
  return useForm({ initialValues, validate: schemaResolver(z.object(fieldSchemas), { sync: true }) });
}
