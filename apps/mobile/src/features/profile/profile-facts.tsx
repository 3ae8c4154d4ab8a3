import { formatNonBreakingPhone } from '@dealbook/domain/contacts/phone';
import { languageNames } from '@dealbook/domain/text/language';
import type { Profile } from '@dealbook/domain/workspaces/profile';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Screen } from '../../ui/screen/screen';

/** The profile as staff see it. */
export function ProfileFacts({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <Screen title={t('title')} back="/settings">
      <Card>
        <FactRow label={t('firmName')} value={profile.firmName} strong />
        <FactRow label={t('addressLine')} value={profile.addressLine} />
        <FactRow
          label={t('phone')}
          value={profile.phone && formatNonBreakingPhone(profile.phone)}
        />
        <FactRow label={t('taxId')} value={profile.taxId} />
        <FactRow label={t('signature')} value={profile.signature} />
        <FactRow label={t('messageLanguage')} value={languageNames[profile.messageLanguage]} />
      </Card>
      <Banner tone="neutral" icon={Lock} message={t('ownerOnly')} />
    </Screen>
  );
}
