import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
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

export function IconRow({
  icon,
  title,
  detail,
  value,
  destructive = false,
  trailing,
}: IconRowProps & {trailing?: ReactNode}): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={destructive ? 'destructive' : 'accent'} />
      <Spread style={styles.middle}>
        <View style={styles.words}>
          <Words color={destructive ? 'destructive' : 'text'}>{title}</Words>
          {detail !== undefined && (
            <Words size={12} color="muted">
              {detail}
            </Words>
          )}
        </View>
        {value !== undefined && (
          <Words weight="bold" style={styles.words}>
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
  words: {flexShrink: 1},
});
