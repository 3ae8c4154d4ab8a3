import { CODE_MINUTES } from '@dealbook/domain/wire/auth';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Stack } from '../../ui/layout';
import { CoverScreen } from '../../ui/screen/cover-screen';
import { Text } from '../../ui/text';
import { LanguageSwitch } from '../language/language-switch';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';
import { SocialButtons } from './social-buttons';

export function SignInScreen(): ReactNode {
  const { t, i18n } = useTranslation('signIn');
  const { auth } = useServices();
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code'>('email');

  async function sendCode(address: string): Promise<void> {
    await auth.requestCode(address, i18n.language);
    setEmail(address);
    setStep('code');
  }

  return (
    <CoverScreen headline={t('headline')} tagline={t('tagline')}>
      {step === 'email' && <LanguageSwitch />}
      <Stack>
        <Text role="heading" variant="title">
          {t(`${step}.title`)}
        </Text>
        <Text color="muted">{t(`${step}.lead`, { email, minutes: CODE_MINUTES })}</Text>
      </Stack>
      {step === 'email' ? (
        <>
          <EmailForm email={email} sendCode={sendCode} />
          <SocialButtons />
        </>
      ) : (
        <CodeForm
          email={email}
          sendAgain={() => sendCode(email)}
          onChangeEmail={() => setStep('email')}
        />
      )}
    </CoverScreen>
  );
}
