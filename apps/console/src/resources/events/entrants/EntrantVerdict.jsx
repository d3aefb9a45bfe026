import { useState } from 'react';
import { api } from '../../../api/client.js';
import { DeskVerdict } from '../../checking/DeskVerdict.jsx';

/** The checking page's answer, for a runner who was found by search. */
export function EntrantVerdict({ entrant, onNext }) {
  const [entry, setEntry] = useState(entrant);
  return (
    <DeskVerdict
      entry={entry}
      onEntry={setEntry}
      readAgain={() => api.getEntrant({ id: entrant.id })}
      onNext={onNext}
    />
  );
}
