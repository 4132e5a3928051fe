import type { ReactElement } from 'react';
import { Alert, Platform } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../locales';
import Button from './Button';
import Sheet from './Sheet';
import { afterTap, noteUnseenTap } from './taps';
import Text from './Text';

interface Question {
  title: string;
  message: string;
  /** Names what will happen, such as "Delete task"; never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** For what cannot be undone: its buttons keep clear of the last tap. Not while a sheet is open. */
  isGrave?: boolean;
}

type OpenQuestion = Question & { cancelLabel: string; answer: (agreed: boolean) => void };

const useOpenQuestion = create<{ question?: OpenQuestion }>(() => ({}));

const isInSheet = ({ isGrave }: Question): boolean => Platform.OS === 'web' || Boolean(isGrave);

/** The system's dialog is the only one that iOS shows above an open sheet. */
const askInDialog = ({ title, message, confirmLabel, cancelLabel, destructive, answer }: OpenQuestion): void => {
  const reply = (agreed: boolean) => (): void => {
    noteUnseenTap();
    answer(agreed);
  };
  Alert.alert(
    title,
    message,
    [
      { text: cancelLabel, style: 'cancel', onPress: reply(false) },
      { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: reply(true) },
    ],
    { cancelable: true, userInterfaceStyle: 'dark', onDismiss: reply(false) },
  );
};

/** Answers no. A system dialog cannot be taken off the screen, but its buttons then do nothing. */
export const dropQuestion = (): void => useOpenQuestion.getState().question?.answer(false);

/** Asks a yes-or-no question. Closing it any other way is a no. */
export const confirm = (asked: Question): Promise<boolean> =>
  new Promise((resolve) => {
    const isOpen = (): boolean => useOpenQuestion.getState().question === question;
    const answer = (agreed: boolean): void => {
      if (isOpen()) useOpenQuestion.setState({ question: undefined });
      resolve(agreed);
    };
    const question: OpenQuestion = { ...asked, cancelLabel: asked.cancelLabel ?? i18n.t('common.cancel'), answer };
    dropQuestion();
    useOpenQuestion.setState({ question });
    if (!isInSheet(question)) afterTap(() => isOpen() && askInDialog(question));
  });

const ConfirmHost = (): ReactElement | null => {
  const { question } = useOpenQuestion();
  if (!question || !isInSheet(question)) return null;
  const reply = question.answer;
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
    <Sheet visible isGrave={question.isGrave} title={question.title} onClose={() => reply(false)} footer={buttons}>
      <Text>{question.message}</Text>
    </Sheet>
  );
};

export default ConfirmHost;
