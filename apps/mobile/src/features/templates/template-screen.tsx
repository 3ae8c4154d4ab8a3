import { readStationery } from '@dealbook/book/templates/templates';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useBookQuery } from '../session/use-book-query';
import { TemplateEditor } from './template-editor';

export function TemplateScreen(): ReactNode {
  const { kind } = useLocalSearchParams();
  const { data: stationery, isPending } = useBookQuery(['stationery'], readStationery);
  if (isPending) return null;
  const template = stationery?.templates.find((each) => each.kind === kind);
  if (!stationery || !template) return <Redirect href="/settings/templates" />;
  return <TemplateEditor key={template.id} template={template} business={stationery.business} />;
}
