import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';

/** Rows on one card, with a hairline between them. */
export default function RowGroup({ children, ...rest }) {
  return (
    <Card style={{ paddingVertical: 4, gap: 0 }} {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
