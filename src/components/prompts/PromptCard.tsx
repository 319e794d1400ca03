import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Prompt} from '../../contexts/PromptContext';
import {metrics} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import {Words} from '../Words';

/** A dialog on its scrim. It scrolls when iOS's wheels or large text need it. */
export function PromptCard({title, body, cancel}: Prompt): ReactElement {
  const colors = useColors();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View
      style={[styles.window, {paddingTop: top, paddingBottom: bottom}]}
      onAccessibilityEscape={cancel}>
      <View
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={cancel}
      />
      <ScrollView
        tabIndex={-1}
        alwaysBounceVertical={false}
        style={[styles.card, {backgroundColor: colors.card}]}
        contentContainerStyle={styles.content}>
        <Words role="heading" centered size={20} weight="bold">
          {title}
        </Words>
        {body}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 330,
    marginVertical: 12,
    borderRadius: metrics.radius,
  },
  content: {gap: 14, padding: metrics.gutter, paddingBottom: 8},
});
