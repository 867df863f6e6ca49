import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';

import Card from './Card';

/** A card of a few rows with dividers. PagedList is for lists that grow. */
export default function RowGroup({ children, ...props }) {
  return (
    <Card hasPadding={false} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider horizontalInset />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
