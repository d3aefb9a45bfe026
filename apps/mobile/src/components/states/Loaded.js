import AgeNote from './AgeNote';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/**
 * Draws a `useRead` in each of its states; `children` is a function of the data.
 * Pass `showAge={false}` where another part of the screen already says that it is offline, and `isOffer`
 * for something that can be taken off sale.
 */
export default function Loaded({ query, skeleton, showAge = true, isOffer, children }) {
  if (query.data !== undefined) {
    return (
      <>
        {showAge && <AgeNote query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (query.isError) return <ErrorState error={query.error} isOffer={isOffer} onRetry={query.refetch} />;
  return <Skeleton heights={skeleton} />;
}
