import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconRow} from '../../components/IconRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {Words} from '../../components/Words';
import {ageConfirmed} from '../../store/flagsSlice';
import {useAppDispatch} from '../../store/hooks';
import {useScreenSize} from '../../theme/useScreenSize';
import {Logo} from './Logo';

export function AgeGate(): ReactElement {
  const dispatch = useAppDispatch();
  const {isShort} = useScreenSize();
  const [declined, setDeclined] = useState(false);

  if (declined) {
    return (
      <Screen>
        <Notice
          icon="hand-left-outline"
          title="Lull is for adults only"
          detail="It can't be used below the legal smoking age. Nothing has been saved, and you can close the app now."
        />
      </Screen>
    );
  }

  // The statement scrolls with its buttons, so neither shows without the other.
  return (
    <Screen>
      <View style={styles.welcome}>
        <View style={styles.brand}>
          <Logo size={isShort ? 64 : 120} />
          <Words role="heading" size={52} weight="bold" color="accent">
            Lull
          </Words>
          <Words centered size={18} color="muted">
            Longer gaps, fewer cigarettes.
          </Words>
        </View>
        <RowGroup>
          <IconRow icon="timer-outline" title="See when your next one is due" />
          <IconRow
            icon="trending-down-outline"
            title="Lower your target at your own pace"
          />
          <IconRow
            icon="lock-closed-outline"
            title="Everything stays on this phone"
          />
        </RowGroup>
      </View>
      <Words centered size={14} color="muted" style={styles.statement}>
        Lull is only for people of legal smoking age in their region.
      </Words>
      <View>
        <Button
          label="I am of legal smoking age"
          onPress={() => dispatch(ageConfirmed())}
        />
        <Button
          kind="plain"
          label="I am not"
          onPress={() => setDeclined(true)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {flexGrow: 1, justifyContent: 'center', gap: 28, paddingBottom: 12},
  brand: {alignItems: 'center', gap: 6},
  statement: {alignSelf: 'center', maxWidth: 280},
});
