import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Words} from './Words';

export interface NoticeProps {
  icon: IconName;
  title: string;
  /** What happened, and what to do next. */
  detail: string;
}

/** Fills the place of content that is empty, closed or could not be read. */
export function Notice({
  icon,
  title,
  detail,
  children,
}: PropsWithChildren<NoticeProps>): ReactElement {
  return (
    <View style={styles.notice}>
      <Card style={styles.disc}>
        <Icon name={icon} size={32} />
      </Card>
      <Words role="heading" centered size={20} weight="bold">
        {title}
      </Words>
      <Words centered color="muted" style={styles.detail}>
        {detail}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexGrow: 1, justifyContent: 'center', gap: 8, paddingVertical: 24},
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    marginBottom: 8,
    borderRadius: 40,
  },
  detail: {marginBottom: 12, paddingHorizontal: 12},
});
