import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from "react-hook-form";
import type { ZodType } from "zod";

import { CallFailure } from "@/api/call-failure";

const FIELD_OF_CODE: Partial<Record<CallFailure["code"], string>> = {
  username_taken: "username",
  email_taken: "email",
};

export interface ServerForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submit: () => void;
  busy: boolean;
  /** A refusal that belongs to no field. */
  failure: unknown;
}

function fieldsAtFault(error: unknown): [string, string][] {
  if (!(error instanceof CallFailure)) return [];
  const field = FIELD_OF_CODE[error.code];
  return field ? [[field, error.message]] : Object.entries(error.details.fields ?? {});
}

/** A form checked by the contract's schema, whose server refusals land at their fields. */
export function useServerForm<Values extends FieldValues>(
  schema: ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  send: (values: Values) => Promise<unknown>,
): ServerForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<unknown>(null);
  const busy = form.formState.isSubmitting;

  async function sendValid(values: Values): Promise<void> {
    try {
      await send(values);
    } catch (error) {
      const faults = fieldsAtFault(error).filter(([field]) => field in defaultValues);
      for (const [field, message] of faults) form.setError(field as Path<Values>, { message });
      if (faults.length === 0) setFailure(error);
    }
  }

  function submit(): void {
    if (busy) return;
    setFailure(null);
    void form.handleSubmit(sendValid)();
  }

  return { form, submit, busy, failure };
}
