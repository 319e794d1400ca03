import type {JSXElementConstructor} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Storage} from 'redux-persist';
import type {Repository} from '../storage/Repository';
import type {Clock} from './Clock';

export interface GradientProps {
  colors: string[];
  /** Points as fractions of the view, from its top left. */
  start: {x: number; y: number};
  end: {x: number; y: number};
  style: StyleProp<ViewStyle>;
}

/** What an entry point hands to the app. */
export interface Services {
  repository: Repository;
  clock: Clock;
  flagStorage: Storage;
  Gradient: JSXElementConstructor<GradientProps>;
}
