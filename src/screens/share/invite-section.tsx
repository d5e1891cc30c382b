import { useEffect, useState } from 'react';

import { Button } from '../../components/button';
import { FailureBanner } from '../../components/sharing/failure-banner';
import { ReconnectBanner } from '../../components/sharing/reconnect-banner';
import { useServerAction } from '../../components/sharing/use-server-action';
import { getInviteCode } from '../../db/members';
import type { Store } from '../../db/store';
import { getListTopic } from '../../db/topics';
import type { List } from '../../domain/list';
import { useRuntime } from '../../providers/runtime-context';
import { useQuery } from '../../providers/use-query';
import { useIsConnected, useNeedsReconnect } from '../../providers/use-sync-status';
import type { CreateInviteResult } from '../../sync/action-results';
import { InviteActions } from './invite-actions';
import { InviteCard, PlaceholderCard } from './invite-card';
import { INVITE_FAILURE_TEXTS } from './invite-failure-texts';

interface InviteSectionProps {
  list: List;
  onBeforeShare(): void;
}

/** Shows the list's code, and creates the first one without being asked. */
export function InviteSection({ list, onBeforeShare }: InviteSectionProps) {
  const { sharing } = useRuntime();
  const invite = useQuery(getListTopic(list.id), readInvite, list.id);
  const isConnected = useIsConnected();
  const needsReconnect = useNeedsReconnect();
  const { isRunning, failure, run } = useServerAction<CreateInviteResult>();

  // A code that disappears while the screen is open was revoked on purpose, so none replaces it.
  const [hadInvite, setHadInvite] = useState(false);
  if (invite !== undefined && !hadInvite) {
    setHadInvite(true);
  }
  const needsFirstCode = !hadInvite && isConnected && !needsReconnect;
  useEffect(() => {
    if (needsFirstCode) {
      void run(() => sharing.ensureInvite(list.id));
    }
  }, [needsFirstCode, run, sharing, list.id]);

  if (invite !== undefined && !invite.isExpired) {
    return (
      <>
        <InviteCard invite={invite} />
        <InviteActions list={list} code={invite.code} onBeforeShare={onBeforeShare} />
      </>
    );
  }
  if (needsReconnect) {
    return <ReconnectBanner />;
  }
  if (!isConnected) {
    return <PlaceholderCard state="offline" />;
  }
  if (isRunning || (needsFirstCode && failure === null)) {
    return <PlaceholderCard state="loading" />;
  }
  return (
    <>
      <PlaceholderCard state={invite === undefined ? 'missing' : 'expired'} />
      <FailureBanner failure={failure} texts={INVITE_FAILURE_TEXTS} />
      <Button
        label={failure === null ? 'Make a new code' : 'Try again'}
        icon="refresh"
        onPress={() => void run(() => sharing.createInvite(list.id))}
      />
    </>
  );
}

function readInvite(store: Store, listId: string) {
  const invite = getInviteCode(store, listId);
  return invite && { ...invite, isExpired: invite.expiresAt <= store.getTime() };
}
