import type { FieldProps } from './Field';

/** Every date is `YYYY-MM-DD`, and an empty string is no date. */
export interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (date: string) => void;
  min?: string;
  /** Offers a way back to no date. */
  clearable?: boolean;
}
