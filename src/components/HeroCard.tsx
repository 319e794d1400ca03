import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useScreenSize} from '../theme/useScreenSize';
import {Caption} from './Caption';
import {Card} from './Card';
import {Words} from './Words';

interface Props {
  caption: string;
  /** A number or a time, set large. */
  figure?: string;
  /** A few words, in place of a figure. */
  headline?: string;
  detail: string;
}

export function HeroCard({
  caption,
  figure,
  headline,
  detail,
}: Props): ReactElement {
  const {isNarrow} = useScreenSize();
  // At 200 % text, a narrow phone holds four characters of the large size.
  const isLarge = figure !== undefined && (!isNarrow || figure.length <= 4);
  return (
    <Card accessible ground="hero" style={styles.card}>
      <Caption centered color="onHeroMuted" style={styles.inset}>
        {caption}
      </Caption>
      <Words centered size={isLarge ? 52 : 28} weight="bold" color="onHero">
        {figure ?? headline}
      </Words>
      <Words centered color="onHeroMuted" style={styles.inset}>
        {detail}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 3, paddingHorizontal: 0, paddingVertical: 20},
  inset: {paddingHorizontal: 14},
});
