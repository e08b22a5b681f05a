import { type ReactElement, useState } from 'react';

import { CodeStep } from '../components/account/CodeStep';
import { EmailStep } from '../components/account/EmailStep';
import { useAccounts } from '../hooks/sources/useAccounts';
import type { SentCode } from '../hooks/sources/useCodeRequest';

export function SignInScreen(): ReactElement {
  const expiredEmail = useAccounts().data?.session?.email;
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEditingEmail, setIsEditingEmail] = useState(false);

  function showCodeStep(newCode: SentCode): void {
    setSentCode(newCode);
    setIsEditingEmail(false);
  }

  if (sentCode && !isEditingEmail) {
    return (
      <CodeStep sentCode={sentCode} onResent={setSentCode} onChangeEmail={() => setIsEditingEmail(true)} />
    );
  }
  return <EmailStep initialEmail={sentCode?.email ?? expiredEmail ?? ''} onSent={showCodeStep} />;
}
