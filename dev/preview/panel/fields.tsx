import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { settingsStore, updateSettings } from '../tablet/settings';
import type { TabletSettings } from '../tablet/TabletControls';

/** The names of the settings whose type is `Value`. */
type SettingName<Value> = {
  [Name in keyof TabletSettings]: TabletSettings[Name] extends Value
    ? Name
    : never;
}[keyof TabletSettings];

interface FieldProps<Value> {
  name: SettingName<Value>;
  label: string;
}

export function CheckboxField({
  name,
  label,
}: FieldProps<boolean>): ReactElement {
  const settings = useStore(settingsStore);
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={settings[name]}
        onChange={event => updateSettings({ [name]: event.target.checked })}
      />
    </label>
  );
}

export function InputField({
  name,
  label,
}: FieldProps<string | number>): ReactElement {
  const value = useStore(settingsStore)[name];
  const isNumber = typeof value === 'number';
  return (
    <label className="row">
      {label}
      <input
        type={isNumber ? 'number' : 'text'}
        min={0}
        defaultValue={value}
        onChange={({ target }) =>
          updateSettings({
            [name]: isNumber ? Number(target.value) : target.value,
          })
        }
      />
    </label>
  );
}

/** Buttons, because the focus trap of an open dialog in the app would close a `select`. */
export function ChoiceField({
  name,
  label,
  optionLabels,
}: FieldProps<string> & {
  optionLabels: Record<string, string>;
}): ReactElement {
  const settings = useStore(settingsStore);
  return (
    <div className="row" role="group" aria-label={label}>
      {label}
      <span className="choices">
        {Object.entries(optionLabels).map(([value, optionLabel]) => (
          <button
            key={value}
            aria-pressed={settings[name] === value}
            onClick={() => updateSettings({ [name]: value })}
          >
            {optionLabel}
          </button>
        ))}
      </span>
    </div>
  );
}
