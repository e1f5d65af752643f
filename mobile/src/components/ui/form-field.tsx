import type { ReactElement } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";

import { Field, type FieldProps } from "./field";

interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
