import type { SyncPhase } from '../../domain/sync-summary';
import type { IconName } from '../icon';

export const SYNC_PHASE_ICONS: Record<SyncPhase, IconName> = {
  synced: 'cloud-check-outline',
  pending: 'cloud-upload-outline',
  offline: 'cloud-off-outline',
  paused: 'cloud-alert-outline',
};
