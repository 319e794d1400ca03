import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {CardTitle} from '../../components/CardTitle';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {Words} from '../../components/Words';
import {metrics} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import type {Topic} from './topics';

export function TopicCard({
  icon,
  title,
  paragraphs,
  sum,
  signs = [],
}: Topic): ReactElement {
  const {tint} = useColors();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name={icon} />
        <View style={styles.title}>
          <CardTitle>{title}</CardTitle>
        </View>
      </View>
      {paragraphs.map(paragraph => (
        <Words key={paragraph} size={14}>
          {paragraph}
        </Words>
      ))}
      {sum !== undefined && (
        <View style={[styles.sum, {backgroundColor: tint}]}>
          <Words centered weight="bold" color="accent">
            {sum}
          </Words>
        </View>
      )}
      {signs.map(({chip, meaning}) => (
        <View accessible key={meaning} style={styles.sign}>
          <Chip {...chip} />
          <Words size={14} color="muted">
            {meaning}
          </Words>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: metrics.gap, paddingVertical: metrics.cardPadding},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
  sum: {padding: 10, borderRadius: metrics.radius},
  sign: {alignItems: 'flex-start', gap: 4},
});
