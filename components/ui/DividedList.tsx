import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Divider } from './Divider';

interface DividedListProps {
  children: ReactNode;
}

export function DividedList({ children }: DividedListProps): ReactElement {
  return (
    <>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </>
  );
}
