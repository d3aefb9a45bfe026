import { BibVerdict } from './BibVerdict.jsx';
import { BookingVerdict } from './BookingVerdict.jsx';
import { RideVerdict } from './RideVerdict.jsx';
import { ValidatorVerdict } from './ValidatorVerdict.jsx';

/**
 * What shows the server's answer, by its `subject`. Each is given `{ qr, result, onResult, onNext }`
 * and renders a `Verdict`; `onResult` replaces the answer after a button such as "take the ride".
 */
export const verdictOfSubject = {
  bib: BibVerdict,
  booking: BookingVerdict,
  proof: RideVerdict,
  ticket: RideVerdict,
  validator: ValidatorVerdict,
  unknown: RideVerdict,
};
