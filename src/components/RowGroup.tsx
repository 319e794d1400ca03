import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/useColors';
import {Caption} from './Caption';
import {Card} from './Card';

/** A card of rows with a line between them. */
export function RowGroup({
  title,
  children,
}: PropsWithChildren<{title?: string}>): ReactElement {
  const divided = [styles.divided, {borderColor: useColors().track}];
  return (
    <View>
      {title !== undefined && (
        <Caption role="heading" aria-level={2} style={styles.title}>
          {title}
        </Caption>
      )}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && divided}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: 4, marginBottom: 8},
  card: {paddingVertical: 0},
  divided: {borderTopWidth: 1},
});
