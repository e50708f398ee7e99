export interface SelectionOption<Value extends string> {
  value: Value;
  label: string;
}

/** Props shared by the controls that select one of a few options. */
export interface SelectionProps<Value extends string> {
  'aria-label': string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}
