import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../components/Button';
import {Notice, type NoticeProps} from '../components/Notice';
import {useAnnouncement} from '../components/useAnnouncement';
import {Words} from '../components/Words';
import type {OpenFailure} from '../storage/errors';
import {useAppDispatch} from '../store/hooks';
import {openJournal} from '../store/loadThunks';
import {metrics} from '../theme/tokens';

const NOTICES: Record<OpenFailure, NoticeProps> = {
  unreadable: {
    icon: 'alert-circle-outline',
    title: "Couldn't open your records",
    detail:
      'Lull has left them untouched. Try again, and restart your phone if that does not help. Reinstalling Lull would delete them.',
  },
  newer: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Lull to continue',
    detail:
      'Your records were saved by a newer version of Lull. They are untouched, and will open once you update.',
  },
  unwritable: {
    icon: 'alert-circle-outline',
    title: "Couldn't save, try again",
    detail:
      'Lull needs a little free space to get ready. Nothing has been changed or lost.',
  },
};

/** Stands in for the whole app while its database can't be used. */
export function StorageTrouble({reason}: {reason: OpenFailure}): ReactElement {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState('');
  useAnnouncement(progress);

  const retry = async (): Promise<void> => {
    setProgress('Trying…');
    await dispatch(openJournal());
    setProgress('That did not work yet.');
  };

  return (
    <SafeAreaView edges={['top', 'bottom']} style={styles.fill}>
      <ScrollView contentContainerStyle={styles.content}>
        <Notice {...NOTICES[reason]}>
          <Button label="Retry" onPress={retry} />
          <Words role="status" centered size={14} color="muted">
            {progress || ' '}
          </Words>
        </Notice>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1, padding: metrics.gutter},
});
