import { type ReactElement, useState } from 'react';

interface UidFormProps {
  onSubmit(uid: string): void;
}

export function UidForm({ onSubmit }: UidFormProps): ReactElement {
  const [uid, setUid] = useState('');

  return (
    <form className="row" action={() => onSubmit(uid.toUpperCase())}>
      <input
        type="text"
        aria-label="Card UID"
        placeholder="Type a UID"
        title="4 to 10 bytes in hex, such as 04A23B1C"
        pattern="([0-9A-Fa-f]{2}){4,10}"
        required
        spellCheck={false}
        value={uid}
        onChange={event => setUid(event.target.value.replace(/[\s:-]/g, ''))}
      />
      <button className="pill">Tap UID</button>
    </form>
  );
}
