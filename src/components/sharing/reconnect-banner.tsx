import { useNavigation } from '@react-navigation/native';

import { useNeedsReconnect } from '../../providers/use-sync-status';
import { Banner } from '../banner';

/** Renders nothing unless sync is paused after a refused refresh. */
export function ReconnectBanner() {
  const navigation = useNavigation();
  const needsReconnect = useNeedsReconnect();
  if (!needsReconnect) {
    return null;
  }
  return (
    <Banner
      icon="sync-alert"
      title="Sync is paused"
      message="This phone was signed out. Your lists are safe here, and you can keep editing."
      action={{ label: 'Reconnect', onPress: () => navigation.navigate('Reconnect') }}
    />
  );
}
