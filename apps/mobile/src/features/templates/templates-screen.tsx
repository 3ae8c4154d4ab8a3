import { readStationery } from '@dealbook/book/templates/templates';
import { templateKinds } from '@dealbook/domain/templates/template';
import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useBookQuery } from '../session/use-book-query';

const ICONS = {
  buyer: ShoppingCart,
  seller: Warehouse,
  broker: Handshake,
  general: MessageSquareText,
};

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation('templates');
  const { data } = useBookQuery(['stationery'], readStationery);
  const customised = data?.templates.filter(({ body }) => body !== null).map(({ kind }) => kind);
  return (
    <Screen title={t('title')} back="/settings">
      <Text color="muted">{t('intro')}</Text>
      <RowsCard>
        {templateKinds.map((kind) => (
          <ListRow
            key={kind}
            icon={ICONS[kind]}
            title={t(`kind.${kind}`)}
            subtitle={
              t(`use.${kind}`) + (customised?.includes(kind) ? ` · ${t('customised')}` : '')
            }
            onPress={() => router.push(`/settings/templates/${kind}`)}
          />
        ))}
      </RowsCard>
    </Screen>
  );
}
