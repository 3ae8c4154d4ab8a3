import { templateKinds } from '@dealbook/domain/templates/template';
import { readStationery } from '@dealbook/book/templates/templates';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useBookQuery } from '../session/use-book-query';
import { TemplateEditor } from './template-editor';

export function TemplateScreen(): ReactNode {
  const { kind } = useLocalSearchParams();
  const { data: stationery } = useBookQuery(['stationery'], readStationery);
  if (!templateKinds.some((each) => each === kind)) return <Redirect href="/settings/templates" />;
  // On a new device the templates are still on their way.
  const template = stationery?.templates.find((each) => each.kind === kind);
  if (!stationery || !template) return null;
  return <TemplateEditor key={template.id} template={template} business={stationery.business} />;
}
