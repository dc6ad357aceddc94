import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';

interface ListGroupProps {
  title?: string;
  divided?: boolean;
  children: ReactNode;
}

export function ListGroup({ title, divided = true, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title !== undefined && <SectionTitle title={title} className="mt-1" />}
      <Card padding="none">
        <View className={clsx('px-4', !divided && 'py-1')}>
          {rows.map((row, index) => (
            <Fragment key={row.key}>
              {divided && index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
        </View>
      </Card>
    </View>
  );
}
