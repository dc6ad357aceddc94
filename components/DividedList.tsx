import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';

interface DividedListProps {
  children: ReactNode;
}

/** A short list that is not virtualized, with a divider between rows. */
export function DividedList({ children }: DividedListProps): ReactElement {
  return (
    <View>
      {Children.map(children, (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
