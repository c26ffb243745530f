import { ENROLLMENT_CODE_LENGTH, formatEnrollmentLink } from '@tabard/contract';
import { useState, type ReactElement } from 'react';
import { getSettings } from '../tablet/settings';

interface CodeFormProps {
  label: string;
  submitLabel: string;
  onSubmit(text: string): void;
}

/** An enrollment code becomes the link that its QR code holds. Any other text stays as it is. */
function expandCodeToLink(text: string): string {
  const serverUrl = getSettings().defaultServerUrl;
  const code = text.replace(/[\s-]/g, '');
  return serverUrl && code.length === ENROLLMENT_CODE_LENGTH
    ? formatEnrollmentLink({ serverUrl, code })
    : text;
}

export function CodeForm({
  label,
  submitLabel,
  onSubmit,
}: CodeFormProps): ReactElement {
  const [text, setText] = useState(import.meta.env.ENROLLMENT_CODE);
  return (
    <form
      className="code-form"
      onSubmit={event => {
        event.preventDefault();
        onSubmit(expandCodeToLink(text));
      }}
    >
      <label>
        {label}
        <input
          value={text}
          placeholder="Code or link"
          required
          onChange={event => setText(event.target.value)}
        />
      </label>
      <button>{submitLabel}</button>
    </form>
  );
}
