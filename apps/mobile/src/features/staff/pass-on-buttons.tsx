import { lastUsedApp } from '@dealbook/book/sending/message';
import { readProfile } from '@dealbook/book/workspace/profile';
import type { Invite } from '@dealbook/domain/wire/workspaces';
import Copy from 'lucide-react-native/icons/copy';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { useAction } from '../../ui/form/use-action';
import { Stack } from '../../ui/layout';
import { useToast } from '../../ui/overlays/use-toast';
import { useBook } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';
import { otherApp } from '../sharing/use-hand-off';

export function PassOnButtons({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation(['staff', 'sharing']);
  const { whatsApp, clipboard } = useServices();
  const { workspace } = useBook().membership;
  const dates = useDates();
  const toast = useToast();
  const app = useBookQuery(['lastUsedApp'], lastUsedApp).data ?? 'whatsapp';
  const firm = useBookQuery(['profile'], readProfile).data?.firmName ?? workspace.name;
  const appName = t(`sharing:app.${app}`);

  const send = useAction(
    async () => {
      const moment = dates.moment(invite.expiresAt);
      const text = t('invite.message', { firm, code: invite.code, moment });
      for (const variant of [app, otherApp(app)]) {
        if ((await whatsApp.send(variant, { text, phone: null })) !== 'not_installed') return;
      }
      toast({ message: t('sharing:handOff.missing', { app: appName }) });
    },
    { explain: () => t('sharing:handOff.failed') },
  );
  const copy = useAction(async () => {
    await clipboard.copy(invite.code);
    toast({ message: t('invite.copied') });
  });

  return (
    <Stack gap="sm">
      <Button
        icon={SendHorizontal}
        label={t('sharing:preview.sendOn', { app: appName })}
        onPress={send.run}
      />
      <Button variant="secondary" icon={Copy} label={t('invite.copy')} onPress={copy.run} />
    </Stack>
  );
}
