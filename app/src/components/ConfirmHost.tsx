import type { ReactElement } from 'react';
import { Alert, Platform } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../locales';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

interface Question {
  title: string;
  message: string;
  /** Names what will happen, such as "Delete task"; never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type OpenQuestion = Question & { cancelLabel: string; answer: (agreed: boolean) => void };

const useOpenQuestion = create<{ question?: OpenQuestion }>(() => ({}));

/** The system's dialog is the only one that iOS shows above an open sheet. */
const askOnPhone = ({ title, message, confirmLabel, cancelLabel, destructive, answer }: OpenQuestion): void =>
  Alert.alert(
    title,
    message,
    [
      { text: cancelLabel, style: 'cancel', onPress: (): void => answer(false) },
      { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: (): void => answer(true) },
    ],
    { cancelable: true, userInterfaceStyle: 'dark', onDismiss: () => answer(false) },
  );

const askInBrowser = (question: OpenQuestion): void => {
  useOpenQuestion.getState().question?.answer(false);
  useOpenQuestion.setState({ question });
};

/** Asks a yes-or-no question. Closing it any other way is a no. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise((answer) => {
    const ask = Platform.OS === 'web' ? askInBrowser : askOnPhone;
    ask({ ...question, cancelLabel: question.cancelLabel ?? i18n.t('common.cancel'), answer });
  });

const ConfirmHost = (): ReactElement | null => {
  const { question } = useOpenQuestion();
  if (!question) return null;
  const reply = (agreed: boolean): void => {
    useOpenQuestion.setState({ question: undefined });
    question.answer(agreed);
  };
  const buttons = (
    <>
      <Button
        label={question.confirmLabel}
        variant={question.destructive ? 'danger' : 'primary'}
        onPress={() => reply(true)}
      />
      <Button label={question.cancelLabel} variant="secondary" onPress={() => reply(false)} />
    </>
  );
  return (
    <Sheet visible title={question.title} onClose={() => reply(false)} footer={buttons}>
      <Text>{question.message}</Text>
    </Sheet>
  );
};

export default ConfirmHost;
