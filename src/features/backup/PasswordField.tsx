import type { ComponentProps, ReactElement } from "react";

import { TextField } from "../../components/TextField";

type PasswordFieldProps = Pick<
  ComponentProps<typeof TextField>,
  "label" | "value" | "error" | "onChangeText" | "onSubmitEditing"
>;

export function PasswordField(props: PasswordFieldProps): ReactElement {
  return <TextField secureTextEntry autoCapitalize="none" {...props} />;
}
