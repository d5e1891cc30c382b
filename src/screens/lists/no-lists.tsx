import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { ListIllustration } from '../../components/list-illustration';
import { useProfile } from '../../providers/use-profile';

export function NoLists() {
  const navigation = useNavigation();
  const { email } = useProfile();
  return (
    <EmptyState
      illustration={<ListIllustration />}
      title="No lists yet"
      message="Make one for the shop, the chores or the next trip. It works offline too."
    >
      <Button label="New list" icon="plus" onPress={() => navigation.navigate('ListEditor', {})} />
      <Button label="Join with code" variant="tonal" onPress={() => navigation.navigate('Join')} />
      {email === null && (
        <Button
          label="Sign in with e-mail"
          variant="text"
          onPress={() => navigation.navigate('LinkEmail', { purpose: 'signIn' })}
        />
      )}
    </EmptyState>
  );
}
