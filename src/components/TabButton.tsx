import type {ComponentProps, ReactElement} from 'react';
import {Platform} from 'react-native';
import {Tappable} from './Tappable';

interface Props extends ComponentProps<typeof Tappable> {
  isChosen: boolean;
}

export function TabButton({isChosen, ...rest}: Props): ReactElement {
  // On iOS the tab role has no trait, so VoiceOver would not call it a control.
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  return <Tappable repeatable role={role} aria-selected={isChosen} {...rest} />;
}
