import { useState, type ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

/** The first screen of a signed-out app, and a form over the tabs when a session has expired. */
const SignIn = (): ReactElement => {
  const { account } = useSession();
  const [{ email, isCodeSent }, setStep] = useState({ email: account?.email ?? '', isCodeSent: false });
  return isCodeSent ? (
    <CodeStep email={email} onBack={() => setStep({ email, isCodeSent: false })} />
  ) : (
    <EmailStep email={email} onSent={(sentTo) => setStep({ email: sentTo, isCodeSent: true })} />
  );
};

export default SignIn;
