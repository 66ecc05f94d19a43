import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';
import { Text } from '../text/Text';

/** Rows in one card, with lines between them, under a title. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View className="gap-3">
      {title && <Text variant="section">{title}</Text>}
      <Card isFlush className="px-4 py-0.5">
        {Children.toArray(children).map((row, index) => (
          <View key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
