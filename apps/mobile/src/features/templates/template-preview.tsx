import { listDeals } from '@dealbook/book/deals/list-deals';
import { confirmLink } from '@dealbook/domain/sending/link-path';
import { placeholderValues, type Business } from '@dealbook/domain/templates/placeholders';
import { renderTemplate } from '@dealbook/domain/templates/render';
import type { TemplateKind } from '@dealbook/domain/templates/template';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useBookQuery } from '../session/use-book-query';
import { MessageBubble } from '../sharing/message-bubble';

interface TemplatePreviewProps {
  body: string;
  kind: TemplateKind;
  business: Business;
}

export function TemplatePreview({ body, kind, business }: TemplatePreviewProps): ReactNode {
  const { t } = useTranslation('templates');
  const { serverUrl } = useServices();
  const { data } = useBookQuery(['latestDeal'], (book) => listDeals(book, {}, { limit: 1 }));
  if (!data) return null;
  const [deal] = data.deals;
  if (!deal) return <Banner tone="neutral" message={t('noDeal')} />;
  const link = kind === 'general' ? null : confirmLink(serverUrl, '…');
  return (
    <Stack gap="xs">
      <Text variant="caption" color="muted">
        {t('previewOf')}
      </Text>
      <MessageBubble
        label={t('preview')}
        text={renderTemplate(body, placeholderValues(deal, business, link))}
      />
    </Stack>
  );
}
