import {useState, type ReactElement} from 'react';
import {Modal, Platform} from 'react-native';
import {useOpenPrompt} from '../../contexts/PromptContext';
import {TapShield} from '../TapShield';
import {PromptCard} from './PromptCard';

/** The app's only Modal, so that no two can ever overlap. */
export function PromptHost(): ReactElement {
  const prompt = useOpenPrompt();

  // iOS drops a modal that is presented while the last is still being dismissed,
  // so there the next prompt waits for onDismiss. Android never calls that.
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  if (prompt && phase === 'closed') {
    setPhase('open');
  } else if (!prompt && phase === 'open') {
    setPhase(Platform.OS === 'ios' ? 'closing' : 'closed');
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={prompt?.title}
      visible={phase === 'open'}
      onRequestClose={() => prompt?.cancel()}
      onDismiss={() => setPhase(now => (now === 'closing' ? 'closed' : now))}>
      {prompt && phase === 'open' && <PromptCard key={prompt.id} {...prompt} />}
      <TapShield />
    </Modal>
  );
}
