import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatDate } from '../../domain/format-date';
import { MAX_MEMBER_COUNT } from '../../domain/limits';
import { getAvatarColor, type Member } from '../../domain/member';
import { useStore } from '../../providers/runtime-context';
import { AccentProvider } from '../../theme/theme-provider';
import { Card, Divider } from '../card';
import { Chip } from '../chip';
import { IconButton } from '../icon-button';
import { Row } from '../row';
import { SectionHeader } from '../section-header';
import { Tile } from '../tile';

const ROLE_LABELS = { owner: 'Owner', member: 'Member' };

/** Below this width, in points at the default text size, a role chip would crowd out the name. */
const MIN_CHIP_WINDOW_WIDTH = 340;

interface MemberListProps {
  members: Member[];
  /** Adds a Remove button to each member but the owner. */
  onRemove?(member: Member): void;
}

export function MemberList({ members, onRemove }: MemberListProps) {
  return (
    <>
      <SectionHeader title={`Members · ${members.length} of ${MAX_MEMBER_COUNT}`} />
      <Card>
        {members.map((member, index) => (
          <Fragment key={member.userId}>
            {index > 0 && <Divider />}
            <MemberRow member={member} onRemove={member.role === 'owner' ? undefined : onRemove} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

function MemberRow({ member, onRemove }: { member: Member } & Pick<MemberListProps, 'onRemove'>) {
  const joinDate = `Joined ${formatDate(member.joinedAt, useStore().getTime())}`;
  const roleLabel = ROLE_LABELS[member.role];
  const { width, fontScale } = useWindowDimensions();
  const hasRoleChip = !onRemove && width / fontScale >= MIN_CHIP_WINDOW_WIDTH;
  return (
    <Row
      leading={<MemberAvatar member={member} />}
      title={member.isCurrentUser ? `${member.name} (you)` : member.name}
      subtitle={hasRoleChip ? joinDate : `${roleLabel} · ${joinDate}`}
      trailing={
        onRemove ? (
          <IconButton
            icon="account-minus-outline"
            label={`Remove ${member.name}`}
            onPress={() => onRemove(member)}
            style={styles.removeButton}
          />
        ) : (
          hasRoleChip && (
            <Chip label={roleLabel} tone={member.role === 'owner' ? 'accent' : 'neutral'} />
          )
        )
      }
    />
  );
}

/** The owner has the list's colour. */
function MemberAvatar({ member }: { member: Member }) {
  const tile = <Tile name={member.displayName} icon="account" size={40} isRound />;
  return member.role === 'owner' ? (
    tile
  ) : (
    <AccentProvider color={getAvatarColor(member.userId)}>{tile}</AccentProvider>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginVertical: -2, marginEnd: -8 },
});
