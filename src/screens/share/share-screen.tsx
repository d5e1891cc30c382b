import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Banner } from '../../components/banner';
import { ScrollScreen } from '../../components/screen';
import { LinkEmailRow } from '../../components/sharing/link-email-row';
import { MemberList } from '../../components/sharing/member-list';
import { OptionalNameField, useOptionalName } from '../../components/sharing/optional-name-field';
import { MAX_MEMBER_COUNT } from '../../domain/limits';
import type { List } from '../../domain/list';
import type { ScreenProps } from '../../navigation/routes';
import { useList } from '../../providers/use-list';
import { useMembers } from '../../providers/use-members';
import { useProfile } from '../../providers/use-profile';
import { AccentProvider } from '../../theme/theme-provider';
import { InviteSection } from './invite-section';

export function ShareScreen({ route }: ScreenProps<'Share'>) {
  const list = useList(route.params.listId);
  return (
    <AccentProvider color={list?.color}>
      <ScrollScreen title="Share" subtitle={list?.name} leading="back">
        {list?.isOwner && <ShareContent list={list} />}
      </ScrollScreen>
    </AccentProvider>
  );
}

function ShareContent({ list }: { list: List }) {
  const navigation = useNavigation();
  const members = useMembers(list.id);
  const { email } = useProfile();
  const optionalName = useOptionalName();
  const { saveName } = optionalName;
  // Going back does not blur the field first.
  useEffect(() => navigation.addListener('beforeRemove', saveName), [navigation, saveName]);

  return (
    <>
      {members.length >= MAX_MEMBER_COUNT && (
        <Banner
          icon="account-group-outline"
          tone="neutral"
          title="This list is full"
          message="Nobody else can join until a member leaves or is removed."
        />
      )}
      <InviteSection list={list} onBeforeShare={saveName} />
      <OptionalNameField state={optionalName} />
      <MemberList members={members} />
      {members.length > 1 && email === null && (
        <LinkEmailRow reason="Keep this list if you lose your phone" />
      )}
    </>
  );
}
