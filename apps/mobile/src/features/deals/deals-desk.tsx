import {
  filterFromParams,
  filterToParams,
  type DealFilter,
} from '@dealbook/book/deals/deal-filter';
import type { Deal } from '@dealbook/domain/deals/deal';
import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useContext, useState, type KeyboardEvent, type ReactNode } from 'react';
import { KeyScope } from '../../ui/form/key-scope';
import { Row, Stack } from '../../ui/layout';
import { HeaderNoticeContext } from '../../ui/screen/header';
import { SidePane } from '../../ui/screen/side-pane';
import { useIsWide } from '../../ui/use-is-wide';
import { DealsPane } from './deals-pane';

const DEAL_PATH = /^\/deals\/(?!new$)([^/]+)$/;

/** Alt+N opens New Deal. It matches the physical key, so it works in any keyboard layout. */
function handleShortcut({ code, altKey, ctrlKey, target }: KeyboardEvent): boolean {
  if (code !== 'KeyN' || !altKey || ctrlKey) return false;
  if (target instanceof Element && target.closest('[aria-modal]')) return false;
  router.push('/deals/new');
  return true;
}

/**
 * Stands the list beside the open deal on a wide screen. The list is outside the navigator, so it
 * keeps its place while deals open and close at their usual addresses.
 */
export function DealsDesk({ children }: { children: ReactNode }): ReactNode {
  const wide = useIsWide();
  const pathname = usePathname();
  const notice = useContext(HeaderNoticeContext);
  const dealId = DEAL_PATH.exec(pathname)?.[1];
  const showsList = wide && (pathname === '/' || dealId !== undefined);
  return (
    <KeyScope grow onKey={(event) => showsList && handleShortcut(event)}>
      <Row grow gap="none" align="stretch">
        {wide && <ListColumn shown={showsList} dealId={dealId} />}
        <HeaderNoticeContext value={showsList ? null : notice}>
          <Stack grow>{children}</Stack>
        </HeaderNoticeContext>
      </Row>
    </KeyScope>
  );
}

function ListColumn({ shown, dealId }: { shown: boolean; dealId: string | undefined }): ReactNode {
  const notice = useContext(HeaderNoticeContext);
  const addressed = filterFromParams(useGlobalSearchParams());
  // While another screen covers the list, the address is that screen's.
  const [filter, setFilter] = useState<DealFilter | null>(null);
  if (shown && JSON.stringify(addressed) !== JSON.stringify(filter)) setFilter(addressed);
  if (!filter) return null;

  function open({ id }: Deal): void {
    const go = dealId === undefined ? router.push : router.replace;
    go({ pathname: '/deals/[id]', params: { id, ...filterToParams(addressed) } });
  }

  const visibleState = dealId === undefined ? 'active' : 'inactive';
  return (
    <SidePane state={shown ? visibleState : 'hidden'}>
      <HeaderNoticeContext value={shown ? notice : null}>
        <DealsPane filter={filter} selectedId={dealId} onOpen={open} />
      </HeaderNoticeContext>
    </SidePane>
  );
}
