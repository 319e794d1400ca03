import {
  createContext,
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useProvided} from './useProvided';

export interface Prompt {
  id: number;
  title: string;
  body: ReactNode;
  cancel: () => void;
}

/** Closes a prompt with the user's answer, or with null when they cancel. */
export type Answer<T> = (value: T | null) => void;

type Ask = <T>(
  title: string,
  renderBody: (answer: Answer<T>) => ReactNode,
) => Promise<T | null>;

const QueueContext = createContext<Prompt[] | null>(null);
const AskContext = createContext<Ask | null>(null);

export function PromptProvider({children}: PropsWithChildren): ReactElement {
  const [queue, setQueue] = useState<Prompt[]>([]);
  const lastId = useRef(0);

  const ask = useCallback<Ask>(
    (title, renderBody) =>
      new Promise(resolve => {
        const id = ++lastId.current;
        const answer: typeof resolve = value => {
          setQueue(prompts => prompts.filter(prompt => prompt.id !== id));
          resolve(value);
        };
        const body = renderBody(answer);
        const cancel = (): void => answer(null);
        setQueue(prompts => [...prompts, {id, title, body, cancel}]);
      }),
    [],
  );

  return (
    <AskContext value={ask}>
      <QueueContext value={queue}>{children}</QueueContext>
    </AskContext>
  );
}

export function useAsk(): Ask {
  return useProvided(AskContext, 'PromptProvider');
}

/** Prompts show one at a time, in the order that they were asked. */
export function useOpenPrompt(): Prompt | undefined {
  return useProvided(QueueContext, 'PromptProvider')[0];
}
