import type { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { type ReactElement, type ReactNode, useId } from "react";

export type Options<Value> = [value: Value, label: string][];

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

const DATE_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm";

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function SelectField<Value extends string | number | boolean>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: Options<Value> }): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={String(value)}
        onChange={(event) => {
          const option = options[event.target.selectedIndex];
          if (option !== undefined) {
            onChange(option[0]);
          }
        }}
      >
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionLabel} value={String(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}

export function CheckboxField({
  label,
  value,
  onChange,
}: FieldProps<boolean>): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface DateTimeFormProps {
  label: string;
  /** Its time zone is the one in which the input is interpreted. */
  initialDate: TZDate;
  submitLabel: string;
  onSubmit: (timeMs: number) => void;
}

export function DateTimeForm({
  label,
  initialDate,
  submitLabel,
  onSubmit,
}: DateTimeFormProps): ReactElement {
  const initialText = format(initialDate, DATE_TIME_FORMAT);
  return (
    <form
      className="date-time-form"
      onSubmit={(event) => {
        event.preventDefault();
        const text = String(new FormData(event.currentTarget).get("dateTime"));
        onSubmit(parse(text, DATE_TIME_FORMAT, initialDate).getTime());
      }}
    >
      <label>
        {label}
        <input
          key={initialText}
          name="dateTime"
          type="datetime-local"
          max="9999-12-31T23:59"
          defaultValue={initialText}
          required
        />
      </label>
      <button>{submitLabel}</button>
    </form>
  );
}

export function TextList({
  label,
  items,
}: {
  label: string;
  items: string[];
}): ReactElement {
  return (
    <>
      <h3>
        {label} <span>{items.length}</span>
      </h3>
      <ul aria-label={label} tabIndex={items.length > 0 ? 0 : undefined}>
        {items.map((item, index) => (
          <li key={index} title={item}>
            {item}
          </li>
        ))}
      </ul>
    </>
  );
}
