import type { Invite } from '@dealbook/domain/wire/workspaces';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useAction } from '../../ui/form/use-action';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useBook } from '../session/book-context';
import { PassOnButtons } from './pass-on-buttons';

function InviteCode({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation('staff');
  const dates = useDates();
  return (
    <Stack role="group" aria-label={t('invite.code')} gap="xs" align="center" paddingY="sm">
      <Text variant="label" color="muted">
        {t('invite.code')}
      </Text>
      <Text variant="display" selectable figures style={{ letterSpacing: 8 }}>
        {invite.code}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {t('invite.until', { moment: dates.moment(invite.expiresAt) })}
      </Text>
    </Stack>
  );
}

export function InviteCard(): ReactNode {
  const { t } = useTranslation('staff');
  const { syncClient } = useServices();
  const { scope } = useBook();
  const [invite, setInvite] = useState<Invite | null>(null);
  const generate = useAction(() => syncClient.createInvite(scope).then(setInvite), {
    inline: true,
  });

  return (
    <Card gap="md">
      {invite ? (
        <>
          <InviteCode invite={invite} />
          <PassOnButtons invite={invite} />
        </>
      ) : (
        <Stack gap="xs">
          <Text variant="strong">{t('invite.title')}</Text>
          <Text color="muted">{t('invite.lead')}</Text>
        </Stack>
      )}
      <Banner tone="danger" message={generate.problem} />
      <Button
        variant={invite ? 'text' : 'primary'}
        icon={KeyRound}
        label={t(invite ? 'invite.another' : 'invite.generate')}
        busy={generate.busy}
        onPress={generate.run}
      />
    </Card>
  );
}
