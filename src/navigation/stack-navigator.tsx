import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { ItemEditorScreen } from '../screens/item-editor/item-editor-screen';
import { JoinScreen } from '../screens/join/join-screen';
import { LinkEmailScreen } from '../screens/link-email/link-email-screen';
import { ListDetailScreen } from '../screens/list-detail/list-detail-screen';
import { ListEditorScreen } from '../screens/list-editor/list-editor-screen';
import { MembersScreen } from '../screens/members/members-screen';
import { ReconnectScreen } from '../screens/reconnect/reconnect-screen';
import { RemindersScreen } from '../screens/reminders/reminders-screen';
import { ShareScreen } from '../screens/share/share-screen';
import { TemplateEditorScreen } from '../screens/template-editor/template-editor-screen';
import { durationMs } from '../theme/metrics';
import type { StackParams } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParams>();

// Forms slide up like modals but are ordinary stack screens: on iOS a native modal would cover
// the sheets, dialogs and toasts, which render beside the navigator.
const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: durationMs.long,
};

export function StackNavigator() {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ListDetail" component={ListDetailScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Group screenOptions={isMotionReduced ? {} : FORM_OPTIONS}>
        <Stack.Screen name="ListEditor" component={ListEditorScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="LinkEmail" component={LinkEmailScreen} />
        <Stack.Screen name="Reconnect" component={ReconnectScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
