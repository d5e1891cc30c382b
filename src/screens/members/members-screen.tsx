import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { ScrollScreen } from '../../components/screen';
import { MemberList } from '../../components/sharing/member-list';
import { MAX_MEMBER_COUNT } from '../../domain/limits';
import type { List } from '../../domain/list';
import type { Member } from '../../domain/member';
import type { ScreenProps } from '../../navigation/routes';
import { useList } from '../../providers/use-list';
import { useMembers } from '../../providers/use-members';
import { useIsConnected } from '../../providers/use-sync-status';
import { AccentProvider } from '../../theme/theme-provider';
import { LeaveListDialog, RemoveMemberDialog } from './membership-dialogs';

export function MembersScreen({ route }: ScreenProps<'Members'>) {
  const list = useList(route.params.listId);
  return (
    <AccentProvider color={list?.color}>
      <ScrollScreen title="Members" subtitle={list?.name} leading="back">
        {list && (list.isOwner ? <OwnerView list={list} /> : <MemberView list={list} />)}
      </ScrollScreen>
    </AccentProvider>
  );
}

function OwnerView({ list }: { list: List }) {
  const navigation = useNavigation();
  const members = useMembers(list.id);
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);
  return (
    <>
      {members.length > 1 && <OfflineBanner message="Connect to remove a member." />}
      <MemberList members={members} onRemove={setMemberToRemove} />
      {members.length < MAX_MEMBER_COUNT && (
        <Button
          label="Invite people"
          icon="account-plus-outline"
          variant="tonal"
          onPress={() => navigation.navigate('Share', { listId: list.id })}
        />
      )}
      {memberToRemove && (
        <RemoveMemberDialog
          list={list}
          member={memberToRemove}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}

function MemberView({ list }: { list: List }) {
  const members = useMembers(list.id);
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  return (
    <>
      <OfflineBanner message="Connect to leave this list." />
      <MemberList members={members} />
      <Button
        label="Leave list"
        icon="logout"
        variant="text"
        isDestructive
        onPress={() => setIsConfirmingLeave(true)}
      />
      {isConfirmingLeave && (
        <LeaveListDialog list={list} onClose={() => setIsConfirmingLeave(false)} />
      )}
    </>
  );
}

function OfflineBanner({ message }: { message: string }) {
  const isConnected = useIsConnected();
  return isConnected ? null : (
    <Banner tone="neutral" icon="cloud-off-outline" title="You’re offline" message={message} />
  );
}
