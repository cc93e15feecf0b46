import { useState } from 'react';

const EARLIEST_DAY = '1970-01-01';
const LATEST_DAY = '2999-12-31';

export function DayInput({ label, value, max = LATEST_DAY, onChange, boxStyle }) {
  // A date being typed passes through impossible values; they stay in the box and never reach the record.
  const [unfinished, setUnfinished] = useState(null);

  function edit({ target }) {
    const valid = target.validity.valid;
    setUnfinished(valid ? null : target.value);
    if (valid) onChange(target.value);
  }

  return (
    <input
      type="date"
      required
      aria-label={label}
      min={EARLIEST_DAY}
      max={max}
      value={unfinished ?? value}
      onChange={edit}
      onBlur={() => setUnfinished(null)}
      style={{
        ...boxStyle,
        borderStyle: 'solid',
        boxSizing: 'border-box',
        width: '100%',
        font: '16px system-ui, sans-serif',
      }}
    />
  );
}
