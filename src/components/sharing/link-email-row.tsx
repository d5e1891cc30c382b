import { useNavigation } from '@react-navigation/native';

import { Card } from '../card';
import { Row } from '../row';

/** Offers linking to a user who has no e-mail address yet. */
export function LinkEmailRow({ reason }: { reason: string }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        icon="email-outline"
        title="Link e-mail"
        subtitle={reason}
        hasChevron
        onPress={() => navigation.navigate('LinkEmail')}
      />
    </Card>
  );
}
