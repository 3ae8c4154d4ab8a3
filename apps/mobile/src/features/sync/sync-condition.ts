import type { SyncStatus } from '@dealbook/book/sync/sync-status';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import type { Glyph } from '../../ui/icon';
import type { Tone } from '../../ui/theme/colors';
import { useSyncStatus } from '../session/book-context';

const LOOKS = {
  update_required: { icon: CircleArrowUp, tone: 'danger' },
  storage: { icon: HardDrive, tone: 'danger' },
  not_member: { icon: CircleAlert, tone: 'danger' },
  pending: { icon: CloudOff, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'neutral' },
  restoring: { icon: CloudDownload, tone: 'info' },
  refused: { icon: CircleAlert, tone: 'danger' },
  sending: { icon: CloudUpload, tone: 'info' },
  level: { icon: CloudCheck, tone: 'success' },
} as const;

interface SyncCondition {
  name: keyof typeof LOOKS;
  icon: Glyph;
  tone: Tone;
  line: string;
  advice: string;
}

function conditionOf({ trouble, pending, refused, restore }: SyncStatus): SyncCondition['name'] {
  if (trouble) return trouble === 'offline' && pending > 0 ? 'pending' : trouble;
  if (restore) return 'restoring';
  if (refused > 0) return 'refused';
  return pending > 0 ? 'sending' : 'level';
}

/** The most pressing thing to say about syncing, in the user's words. */
export function useSyncCondition(): SyncCondition {
  const { t } = useTranslation('sync');
  const status = useSyncStatus();
  const name = conditionOf(status);
  const count = name === 'refused' ? status.refused : status.pending;
  return { name, ...LOOKS[name], line: t(`line.${name}`, { count }), advice: t(`advice.${name}`) };
}
