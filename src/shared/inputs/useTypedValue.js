import { useState } from 'react';

/**
 * Ties a text box to a value. What was typed stays on screen, even when it can't be read, until the value is
 * changed some other way. Unreadable text is reported as `onChange(null, { raw, reason })`, so that a form never
 * saves the last good number while the box shows another.
 */
export function useTypedValue({ value, problem, onChange, read, write }) {
  const [typed, setTyped] = useState(null);
  const current = typed && typed.value === (value ?? null) ? typed : null;
  const stored = value == null ? (problem?.raw ?? '') : write(value);

  function type(text) {
    const { value: next = null, reason } = text.trim() === '' ? {} : read(text);
    setTyped({ text, value: next, reason });
    onChange(next, reason ? { raw: text, reason } : null);
  }

  function choose(next) {
    setTyped(null);
    onChange(next, null);
  }

  return { text: current?.text ?? stored, reason: current?.reason ?? problem?.reason, type, choose };
}
