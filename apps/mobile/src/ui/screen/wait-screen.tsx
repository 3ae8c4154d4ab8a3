import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../layout';
import { Spinner } from '../spinner';
import { useColors } from '../theme/themed-styles';
import { useLasting } from '../use-lasting';

const NOTICEABLE_MS = 700;

export function WaitScreen(): ReactNode {
  const { t } = useTranslation();
  const { ground } = useColors();
  const noticeable = useLasting(true, NOTICEABLE_MS);
  return (
    <Stack grow justify="center" style={{ backgroundColor: ground }}>
      {noticeable && <Spinner label={t('loading')} />}
    </Stack>
  );
}
