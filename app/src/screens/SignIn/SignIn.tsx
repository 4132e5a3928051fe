import { useState, type ReactElement } from 'react';
import { useQuery } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { queries } from '../../store';
import { liveCodeOf } from './codeRequests';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

/** The first screen of a signed-out app, and a form over the tabs when a session has expired. */
const SignIn = (): ReactElement => {
  const { account } = useSession();
  const [sent, setSent] = useState(liveCodeOf(useQuery(queries.codesSent)));
  const [firstEmail, setFirstEmail] = useState(account?.email ?? '');
  const goBack = (): void => {
    setFirstEmail(sent?.email ?? '');
    setSent(undefined);
  };
  return sent ? (
    <CodeStep {...sent} onResent={setSent} onBack={goBack} />
  ) : (
    <EmailStep email={firstEmail} onSent={setSent} />
  );
};

export default SignIn;
