import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenSize} from '../theme/useScreenSize';
import {Icon, type IconName} from './Icon';
import {Spread} from './Spread';
import {Words} from './Words';

export interface IconRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  value?: string;
  destructive?: boolean;
}

/** With less room than this, the value moves under the title. */
const LEAST_TITLE_WIDTH = 120;

export function IconRow({
  icon,
  title,
  detail,
  value,
  destructive = false,
  trailing,
}: IconRowProps & {trailing?: ReactNode}): ReactElement {
  const flexBasis = LEAST_TITLE_WIDTH * useScreenSize().textScale;
  return (
    <View style={styles.row}>
      <Icon name={icon} color={destructive ? 'destructive' : 'accent'} />
      <Spread style={styles.middle}>
        <View style={[styles.words, {flexBasis}]}>
          <Words color={destructive ? 'destructive' : 'text'}>{title}</Words>
          {detail !== undefined && (
            <Words size={12} color="muted">
              {detail}
            </Words>
          )}
        </View>
        {value !== undefined && (
          <Words weight="bold" wraps>
            {value}
          </Words>
        )}
      </Spread>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingVertical: 10,
  },
  middle: {flex: 1},
  words: {flexGrow: 1, flexShrink: 1},
});
