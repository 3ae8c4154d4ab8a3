import { signInCodeSchema } from '@dealbook/domain/wire/auth';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { Row, Stack } from '../../ui/layout';
import { useSession } from '../session/session-context';
import { useCountdown } from './use-countdown';
import { useSignInAction } from './use-sign-in-action';

/** Gives the e-mail time to arrive before a second code takes its place. */
const RESEND_SECONDS = 30;

interface CodeFormProps {
  email: string;
  sendAgain: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeForm({ email, sendAgain, onChangeEmail }: CodeFormProps): ReactNode {
  const { t } = useTranslation('signIn');
  const { auth } = useServices();
  const session = useSession();
  const { seconds, restart } = useCountdown(RESEND_SECONDS);
  const [code, setCode] = useState('');
  const [tried, setTried] = useState<string | null>(null);
  const [resent, setResent] = useState(false);

  const verify = useSignInAction(async (typed: string) => {
    setTried(typed);
    await auth.verifyCode(email, signInCodeSchema.parse(typed));
    await session.resume();
  });
  const resend = useSignInAction(async () => {
    await sendAgain();
    setCode('');
    setTried(null);
    setResent(true);
    restart();
  });

  function type(text: string): void {
    setCode(text);
    if (signInCodeSchema.safeParse(text).success) verify.run(text);
  }

  return (
    <Stack gap="md">
      <TextField
        code
        autoFocus
        label={t('code.label')}
        value={code}
        onChangeText={type}
        error={code === tried ? verify.problem : null}
        hint={resent ? t('code.resent') : null}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => verify.run(code)}
      />
      <Banner tone="danger" message={resend.problem} />
      <Button label={t('code.submit')} busy={verify.busy} onPress={() => verify.run(code)} />
      <Row wrap gap="none" justify="space-between">
        <Button variant="text" label={t('code.changeEmail')} onPress={onChangeEmail} />
        <Button
          variant="text"
          label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
          disabled={seconds > 0}
          busy={resend.busy}
          onPress={resend.run}
        />
      </Row>
    </Stack>
  );
}
