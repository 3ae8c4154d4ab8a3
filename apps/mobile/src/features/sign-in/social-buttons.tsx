import type { SocialProvider } from '@dealbook/book/ports/auth-provider';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/divider';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useSignInAction } from './use-sign-in-action';

/** A button for each provider that the server is set up for. It keeps asking until it is told. */
export function SocialButtons(): ReactNode {
  const { t } = useTranslation('signIn');
  const { auth, signInBrowser } = useServices();
  const { data: providers = [] } = useQuery({
    queryKey: ['socialProviders'],
    queryFn: () => auth.socialProviders(),
    retry: true,
  });
  const start = useSignInAction(async (provider: SocialProvider) => {
    await signInBrowser.open(await auth.startSocial(provider, signInBrowser.returnUrl));
  });

  if (providers.length === 0) return null;
  return (
    <Stack gap="sm">
      <Row gap="md">
        <Stack grow>
          <Divider />
        </Stack>
        <Text variant="caption" color="muted">
          {t('social.or')}
        </Text>
        <Stack grow>
          <Divider />
        </Stack>
      </Row>
      <Banner tone="danger" message={start.problem} />
      {providers.map((provider) => (
        <Button
          key={provider}
          variant="outline"
          brand={provider}
          label={t(`social.${provider}`)}
          disabled={start.busy}
          onPress={() => start.run(provider)}
        />
      ))}
    </Stack>
  );
}
