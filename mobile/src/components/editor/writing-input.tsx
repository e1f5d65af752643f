import type { ReactElement } from "react";

import { Input, type InputProps } from "@/components/ui/native";
import { textControl } from "@/components/ui/text-control";
import { colors } from "@/theme/tokens";

interface WritingInputProps extends InputProps {
  label: string;
  invalid: boolean;
}

/** A field without a box, so that the editor reads like the page that it makes. */
export function WritingInput({ label, invalid, ...input }: WritingInputProps): ReactElement {
  return (
    <Input
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"

      cursorColor={colors.violet}
      padding={0}
      color="$text"
      {...textControl.unframed}
      {...input}
    />
  );
}
